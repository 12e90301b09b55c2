import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '../ui/dialog.tsx';

interface Props {
  when: boolean;
  /** The call that saves it, which may leave the screen when it succeeds. */
  saving?: { isPending: boolean; isSuccess: boolean };
}

/** Asks before Back, a swipe or Android's button drops what was typed on this screen. */
export function UnsavedGuard({ when, saving }: Props): ReactNode {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when && !saving?.isPending && !saving?.isSuccess, ({ data }) =>
    setLeaving(data.action),
  );
  return (
    leaving && (
      <Confirm
        title={t('app.leave')}
        text={t('app.unsaved')}
        confirm={t('app.discard')}
        cancel={t('app.keepEditing')}
        destructive
        onConfirm={async () => dispatch(leaving)}
        onClose={() => setLeaving(undefined)}
      />
    )
  );
}
