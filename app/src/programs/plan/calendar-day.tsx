import type { DayMark } from '@coached/domain/programs/adherence';
import type { Day } from '@coached/domain/time/day';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { MARKS } from '../../time/marks.ts';
import { useDates } from '../../time/use-dates.ts';
import { Touchable } from '../../ui/elements';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { makeStyles, RADIUS, TARGET } from '../../ui/theme.ts';

const useStyles = makeStyles((colors) => ({
  day: {
    minHeight: TARGET,
    paddingTop: 4,
    alignItems: 'center',
    borderRadius: RADIUS.control,
  },
  today: { backgroundColor: colors.accentSoft },
  selected: { backgroundColor: colors.text },
}));

interface Props {
  day: Day;
  mark: DayMark;
  isSelected: boolean;

  onSelect: (day: Day) => void;
}

export const CalendarDay = memo(function CalendarDay({
  day,
  mark,
  isSelected,

  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const isToday = usePerson().today === day;

  return (
    <Touchable
      role="button"
      aria-label={t('app.labelled', {
        label: dates.day(day, 'full'),
        value: t(`programs.marks.${mark}`),
      })}
      aria-current={isSelected && 'date'}
      onPress={() => onSelect(day)}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text variant="label" color={isSelected ? 'background' : 'text'}>
        {dates.day(day, 'dayOfMonth')}
      </Text>
      {mark !== 'rest' && (
        <Icon {...MARKS[mark]} {...(isSelected && { color: 'background' })} size={14} />
      )}
    </Touchable>
  );
});
