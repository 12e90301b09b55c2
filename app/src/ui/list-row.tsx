import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { CheckMark } from './check-mark.tsx';
import { Box, Touchable } from './elements';
import { Icon } from './icon.tsx';
import { Stack } from './layout.tsx';
import { Caption, Text } from './text.tsx';
import { makeStyles } from './theme.ts';

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  current: { backgroundColor: colors.accentSoft },
}));

interface Props {
  title: string;
  detail?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row lead somewhere, or with `checked`, a check box. */
  onPress?: () => void;
  checked?: boolean;
  /** Its detail is open beside the list. */
  current?: boolean;
}

export function ListRow({
  title,
  detail,
  leading,
  trailing,
  onPress,
  checked,
  current,
}: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <Stack gap={0} grow>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {typeof detail === 'string' ? <Caption>{detail}</Caption> : detail}
      </Stack>
      {trailing}
    </>
  );
  if (!onPress) return <Box style={styles.row}>{content}</Box>;
  const isLink = checked === undefined;
  return (
    <Touchable
      role={isLink ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-current={current}
      onPress={onPress}
      style={[styles.row, current && styles.current]}
    >
      {content}
      {isLink ? (
        trailing === undefined && <Icon glyph={ChevronRight} color="muted" size={18} />
      ) : (
        <CheckMark checked={checked} />
      )}
    </Touchable>
  );
}
