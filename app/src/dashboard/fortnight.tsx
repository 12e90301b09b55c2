import type { DayMark } from '@coached/domain/programs/adherence';
import { countBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '../ui/elements';
import { Row } from '../ui/layout.tsx';
import { makeStyles } from '../ui/theme.ts';

const useStyles = makeStyles((colors) => ({
  day: { flex: 1, maxWidth: 11, height: 18, borderRadius: 3 },
  rest: { height: 4, backgroundColor: colors.line },
  done: { backgroundColor: colors.accent },
  missed: { borderWidth: 1.5, borderColor: colors.red },
  planned: { height: 10, borderWidth: 1.5, borderColor: colors.outline },
}));

/** The last 14 days at a glance: filled for done, hollow for missed, and a dash for rest. */
export function Fortnight({ days }: { days: readonly DayMark[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts: Partial<Record<DayMark, number>> = countBy(days, (mark) => mark);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('dashboard.fortnight', { done: 0, missed: 0, ...counts })}
      gap={2}
    >
      {days.map((mark, daysIn) => (
        <Box key={daysIn} style={[styles.day, styles[mark]]} />
      ))}
    </Row>
  );
}
