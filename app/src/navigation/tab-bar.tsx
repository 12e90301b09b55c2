import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Touchable } from '../ui/elements';
import { Icon } from '../ui/icon.tsx';
import { Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { makeStyles, useIsWide } from '../ui/theme.ts';
import { Notices } from './notices.tsx';
import { useGo } from './use-go.ts';
import { useOwnTabs } from './use-own-tabs.ts';

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  badge: { position: 'absolute', top: 3, left: '56%' },
  label: { maxWidth: '100%', textAlign: 'center' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: 58,
    paddingTop: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));

export const TabBar = memo(function TabBar({
  current,
}: {
  current: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const go = useGo();
  const ownTabs = useOwnTabs();
  const { right, bottom, left } = useSafeAreaInsets();
  if (useIsWide()) return null;
  return (
    <>
      <Notices />
      <Row
        role="navigation"
        aria-label={t('app.navigation')}
        gap={0}
        style={[styles.bar, { paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}
      >
        {ownTabs.map(({ name, label, icon, badge: Badge }) => {
          const isCurrent = name === current;
          const color = isCurrent ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="button"
              aria-current={isCurrent && 'page'}
              accessibilityState={{ selected: isCurrent }}
              onPress={() => go.toTab(name)}
              style={styles.tab}
            >
              <Icon glyph={icon} color={color} size={22} />
              <Text
                variant={isCurrent ? 'tag' : 'caption'}
                color={color}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {label}
              </Text>
              <Box style={styles.badge}>{Badge && <Badge />}</Box>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
});
