import type { Prescription } from '@coached/domain/programs/prescription';
import type { Sheet } from '@coached/domain/programs/sheet';
import { createRequiredContext } from '../../ui/required-context.ts';
import { useAttempt } from '../../ui/use-attempt.ts';

export interface Builder extends Sheet {
  /** Stores an edit, and remembers how to take it back. */
  revise(change: (sheet: Sheet) => Sheet): Promise<void>;
}

export const [BuilderContext, useBuilder] = createRequiredContext<Builder>('Builder');

/** Gives a function that stores an edit, and shows a toast if it fails. */
export function useRevise(): (change: (sheet: Sheet) => Sheet) => void {
  const attempt = useAttempt();
  const { revise } = useBuilder();
  return (change) => attempt(revise(change));
}

export type ChangeItems = (change: (items: Prescription[]) => Prescription[]) => Promise<void>;
