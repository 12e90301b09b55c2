import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from './elements';
import { Text } from './text.tsx';
import { makeStyles, RADIUS } from './theme.ts';

const MOST_SHOWN = 99;

const useStyles = makeStyles((colors) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));

/** How many things are unread. It is not there when none is. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <Box accessible role="img" aria-label={t('app.unread', { count })} style={styles.badge}>
      <Text
        variant="tag"
        color="onAccent"
        centered
        figures
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {t(count > MOST_SHOWN ? 'app.moreThan' : 'app.number', {
          number: Math.min(count, MOST_SHOWN),
        })}
      </Text>
    </Box>
  );
}
