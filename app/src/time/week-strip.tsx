import type { DayMark } from '@coached/domain/programs/adherence';
import { type Day, daysFrom, startOfWeek } from '@coached/domain/time/day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useDates } from '../time/use-dates.ts';
import { Box, Touchable } from '../ui/elements';
import { Icon } from '../ui/icon.tsx';
import { Row } from '../ui/layout.tsx';
import { tabStop } from '../ui/tab-order';
import { Caption, Text } from '../ui/text.tsx';
import { makeStyles, RADIUS } from '../ui/theme.ts';
import { MARKS } from './marks.ts';

const useStyles = makeStyles((colors) => ({
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: RADIUS.control },
  selected: { backgroundColor: colors.text },
  mark: { height: 14 },
}));

interface Props {
  selected: Day;
  markOf: (day: Day) => { mark: DayMark; label: string } | undefined;
  onSelect: (day: Day) => void;
}

/** The days of the week in which the selected one falls. */
export function WeekStrip({ selected, markOf, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const { today, firstWeekday } = usePerson();
  return (
    <Row role="tablist" aria-label={t('app.days')} gap={4}>
      {daysFrom(startOfWeek(selected, firstWeekday), 7).map((day) => {
        const { mark = 'rest', label: value } = markOf(day) ?? {};
        const isSelected = day === selected;
        const name = dates.day(day, 'full');
        const label = value ? t('app.labelled', { label: name, value }) : name;
        const ink = day === today ? 'accent' : 'text';
        return (
          <Touchable
            key={day}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            {...tabStop(isSelected)}
            onPress={() => onSelect(day)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Caption color={isSelected ? 'background' : 'muted'}>
              {dates.day(day, 'weekdayLetter')}
            </Caption>
            <Text variant="label" color={isSelected ? 'background' : ink}>
              {dates.day(day, 'dayOfMonth')}
            </Text>
            <Box style={styles.mark}>
              {mark !== 'rest' && (
                <Icon {...MARKS[mark]} {...(isSelected && { color: 'background' })} size={14} />
              )}
            </Box>
          </Touchable>
        );
      })}
    </Row>
  );
}
