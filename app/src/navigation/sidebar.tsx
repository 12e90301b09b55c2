import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Touchable } from '../ui/elements';
import { Icon } from '../ui/icon.tsx';
import { Stack } from '../ui/layout.tsx';
import { Logo } from '../ui/logo.tsx';
import { Text } from '../ui/text.tsx';
import { makeStyles, RADIUS, TARGET } from '../ui/theme.ts';
import { useGo } from './use-go.ts';
import { type OwnTab, useOwnTabs } from './use-own-tabs.ts';

const useStyles = makeStyles((colors) => ({
  sidebar: {
    width: 216,
    paddingHorizontal: 12,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
  logo: { paddingHorizontal: 8, paddingTop: 28, paddingBottom: 20 },
  item: {
    minHeight: TARGET,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  current: { backgroundColor: colors.accentSoft },
}));

interface ItemProps extends Omit<OwnTab, 'name'> {
  isCurrent: boolean;
  onPress: () => void;
}

function Item({ label, icon, badge: Badge, isCurrent, onPress }: ItemProps): ReactNode {
  const styles = useStyles();
  const color = isCurrent ? 'accent' : 'muted';
  return (
    <Touchable
      role="button"
      aria-current={isCurrent && 'page'}
      onPress={onPress}
      style={[styles.item, isCurrent && styles.current]}
    >
      <Icon glyph={icon} color={color} />
      <Text variant={isCurrent ? 'label' : 'body'} color={color} grow>
        {label}
      </Text>
      {Badge && <Badge />}
    </Touchable>
  );
}

export function Sidebar({ current }: { current: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const go = useGo();
  const { top, left } = useSafeAreaInsets();
  return (
    <Stack
      role="navigation"
      aria-label={t('app.navigation')}
      gap={2}
      style={[styles.sidebar, { paddingTop: top, marginLeft: left }]}
    >
      <Box style={styles.logo}>
        <Logo />
      </Box>
      {useOwnTabs().map(({ name, ...tab }) => (
        <Item
          key={name}
          {...tab}
          isCurrent={current.includes(name)}
          onPress={() => go.toTab(name)}
        />
      ))}
      <Item
        label={t('settings.title')}
        icon={Settings}
        isCurrent={current.includes('Settings')}
        onPress={() => go.to('Settings')}
      />
    </Stack>
  );
}
