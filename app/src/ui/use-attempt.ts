import { explain } from '@coached/client/explain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSay } from '../strings/use-say.ts';
import { toast } from './toast';

/** Gives a function that lets work run on, and shows a toast if it fails. */
export function useAttempt(): (work: Promise<unknown>) => void {
  const say = useSay();
  return useCallback(
    (work) => void work.catch((error: unknown) => toast.error(say(explain(error)))),
    [say],
  );
}

/** Gives a function that does something, says so, and offers to take it back. */
export function useUndoable(): (
  work: Promise<unknown>,
  done: string,
  undo: () => Promise<unknown>,
) => void {
  const { t } = useTranslation();
  const attempt = useAttempt();
  return (work, done, undo) => {
    const action = { label: t('app.undo'), onClick: (): void => attempt(undo()) };
    attempt(work.then(() => toast(done, { action, duration: 8000 })));
  };
}
