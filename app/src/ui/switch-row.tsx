import type { ReactNode } from 'react';
import { Box, Touchable } from './elements';
import { Stack } from './layout.tsx';
import { Caption, Text } from './text.tsx';
import { makeStyles, RADIUS, TARGET } from './theme.ts';

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TARGET },
  track: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: colors.card },
}));

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <Stack gap={0} grow>
        <Text variant="label">{label}</Text>
        {hint !== undefined && <Caption>{hint}</Caption>}
      </Stack>
      <Box style={[styles.track, value && styles.on]}>
        <Box style={styles.thumb} />
      </Box>
    </Touchable>
  );
}
