import type { Milestone } from '@coached/domain/achievements/badge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { Stack } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { Medal } from './medal.tsx';

export function BadgeDialog({
  milestone,
  onClose,
}: {
  milestone: Milestone;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('achievements.newBadges', { count: 1 })}
      onClose={onClose}
      actions={<Button label={t('app.continue')} kind="primary" grow onPress={onClose} />}
    >
      <Stack style={{ alignItems: 'center' }}>
        <Medal milestone={milestone} earned size={168} />
        <Text variant="title" centered>
          {t(`achievements.badgeNames.${milestone.type}`, { threshold: milestone.threshold })}
        </Text>
      </Stack>
    </Dialog>
  );
}
