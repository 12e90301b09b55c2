import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';
import { Portrait } from '../accounts/portrait.tsx';
import { OtherRoleBadge } from '../chat/badges.tsx';
import { SyncIndicator } from '../sync/sync-indicator.tsx';
import { Box, Touchable } from '../ui/elements';
import { Row } from '../ui/layout.tsx';
import { Screen, type ScreenProps } from '../ui/screen.tsx';
import { RADIUS } from '../ui/theme.ts';
import { useGo } from './use-go.ts';

/** A tab's screen. Its header also shows how sync stands, and leads to the account. */
export function TabScreen({ actions, ...props }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const viewer = useViewer();
  return (
    <Screen
      {...props}
      actions={
        <Row gap={4}>
          {actions}
          <SyncIndicator />
          <Touchable
            role="button"
            aria-label={t('settings.open')}
            style={{ padding: 2, borderRadius: RADIUS.round }}
            onPress={() => go.to('Settings')}
          >
            <Portrait of={viewer} />
          </Touchable>
          <Box style={{ position: 'absolute', top: -2, right: -4, pointerEvents: 'none' }}>
            <OtherRoleBadge />
          </Box>
        </Row>
      }
    />
  );
}
