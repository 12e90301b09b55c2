import type { Client } from '@coached/client/client';
import type { Command } from '@coached/client/sync/command';
import type { Random } from '@coached/dev/random';
import type { TestPerson } from '../harness/people.ts';
import type { TestServer } from '../harness/server.ts';

export interface World {
  server: TestServer;
  /** Has both roles, and two of the three devices. */
  athlete: TestPerson;
  /** Has the third, on which the athlete is open. */
  coach: TestPerson;
}

export interface Turn extends World {
  device: Client;
  command: Command;
  random: Random;
}

/** One feature's part in the simulation. Each file in `features/` exports one as `feature`. */
export interface SimulatedFeature {
  /** Runs before the network turns bad. */
  prepare?(world: World, devices: Client[]): Promise<unknown>;
  /** Things that the athlete may do, each as one command. */
  athleteMoves?: ((turn: Turn) => void)[];
  coachMoves?: ((turn: Turn) => void)[];
  /** Asserts what must hold of the rows that the server derives, once everything has synced. */
  check?(world: World): Promise<void>;
}
