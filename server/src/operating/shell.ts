import type { Clock } from '@coached/domain/time/instant';

/** Where an operator's command was typed. */
export interface Shell {
  environment: NodeJS.ProcessEnv;
  clock: Clock;
  /** Paths are taken from here. */
  folder: string;
  print: (result: unknown) => void;
}
