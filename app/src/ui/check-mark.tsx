import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Box } from './elements';
import { Icon } from './icon.tsx';
import { makeStyles, RADIUS } from './theme.ts';

const useStyles = makeStyles((colors) => ({
  mark: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

/** The circle in a row that is itself the check box. */
export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.mark, checked && styles.checked]}>
      {checked && <Icon glyph={Check} color="onAccent" size={18} />}
    </Box>
  );
}
