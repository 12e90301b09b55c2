import { without } from 'es-toolkit';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button.tsx';
import { useIsWide } from './theme.ts';
import { useAttempt } from './use-attempt.ts';
import { useShortcut } from './use-shortcut';

const MOST_STEPS = 100;

type TakeBack = () => Promise<unknown>;

export interface Undo {
  remember(takeBack: TakeBack | undefined): void;
  /** Undefined while there is nothing to take back. */
  last: (() => void) | undefined;
}

/** The edits made on a screen, to be taken back one by one. */
export function useUndo(): Undo {
  const attempt = useAttempt();
  const [steps, setSteps] = useState<TakeBack[]>([]);
  const newest = steps.at(-1);
  return {
    remember: useCallback(
      (takeBack) => takeBack && setSteps((earlier) => [...earlier, takeBack].slice(-MOST_STEPS)),
      [],
    ),
    last:
      newest &&
      (() => {
        setSteps((earlier) => without(earlier, newest));
        attempt(newest());
      }),
  };
}

export function UndoButton({ undo: { last } }: { undo: Undo }): ReactNode {
  const { t } = useTranslation();
  useShortcut('mod+z', () => last?.());
  return (
    <Button
      label={t('app.undo')}
      icon={Undo2}
      iconOnly={!useIsWide()}
      disabled={!last}
      onPress={() => last?.()}
    />
  );
}
