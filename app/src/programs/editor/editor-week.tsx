import {
  BLANK_DAY,
  MAX_WEEKS,
  nextFreeDay,
  type ProgramDay,
  type ProgramWeek,
} from '@coached/domain/programs/program';
import { moveDay, removeWeek, withDays } from '@coached/domain/programs/sheet';
import { WEEKDAYS } from '@coached/domain/time/day';
import { shareAmongMuscles } from '@coached/domain/workouts/muscles';
import Copy from 'lucide-react-native/icons/copy';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnExercises } from '../../exercises/use-own-exercises.ts';
import { facts } from '../../strings/facts.ts';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { Drag } from '../../ui/drag';
import { Box, Touchable } from '../../ui/elements';
import { Icon } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Menu } from '../../ui/menu.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { makeStyles, RADIUS, TARGET, useIsWide } from '../../ui/theme.ts';
import { ArrangeDialog } from './arrange-dialog.tsx';
import { useBuilder, useRevise } from './builder.ts';
import { CopyWeekDialog } from './copy-dialogs.tsx';
import { DayCard } from './day-card.tsx';

const useStyles = makeStyles((colors) => ({
  days: { alignItems: 'stretch' },
  day: { flexGrow: 1, flexBasis: 190 },
  rest: {
    flexGrow: 1,
    width: TARGET,
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));

function WeeklySets({ days }: { days: ProgramDay[] }): ReactNode {
  const { t } = useTranslation();
  const muscles = shareAmongMuscles(
    days.flatMap(({ items }) => items),
    useOwnExercises(),
  );
  const value = facts(
    ...muscles.map(({ muscle, sets }) =>
      t('programs.editor.setsOf', { muscle: t(`exercises.muscles.${muscle}`), sets }),
    ),
  );
  return (
    muscles.length > 0 && (
      <Caption>{t('app.labelled', { label: t('programs.editor.weeklySets'), value })}</Caption>
    )
  );
}

function WeekHeading({ week, days }: Omit<ProgramWeek, 'id'>): ReactNode {
  const { t } = useTranslation();
  const revise = useRevise();
  const [isCopying, setCopying] = useState(false);
  const name = t('programs.week', { week });
  return (
    <Row gap={0}>
      <Text variant="strong" level={2} grow>
        {name}
      </Text>
      {useBuilder().program.weeks < MAX_WEEKS && days.length > 0 && (
        <Button
          label={t('programs.copy.week')}
          kind="quiet"
          icon={Copy}
          onPress={() => setCopying(true)}
        />
      )}
      <Menu
        label={t('app.optionsFor', { name })}
        title={name}
        items={[
          days.length > 0 && {
            label: t('programs.arrange.title'),
            icon: GripVertical,
            dialog: (close) => <ArrangeDialog days={days} onClose={close} />,
          },
          {
            label: t('programs.editor.removeWeek'),
            icon: Trash,
            destructive: true,
            onPress: () => revise((sheet) => removeWeek(sheet, week)),
          },
        ]}
      />
      {isCopying && <CopyWeekDialog week={week} onClose={() => setCopying(false)} />}
    </Row>
  );
}

/** At a desk, all seven days side by side. On a phone, the workouts one under another. */
export function EditorWeek({ week, days }: ProgramWeek): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const revise = useRevise();
  const { newId } = useClient();
  const [addedId, setAddedId] = useState<string>();

  function add(day: number): void {
    const added = {
      ...BLANK_DAY,
      id: newId(),
      week,
      day,
      title: t('programs.editor.workoutNumber', { number: days.length + 1 }),
    };
    setAddedId(added.id);
    revise((sheet) => withDays(sheet, [{ ...added, programId: sheet.program.id }]));
  }

  function slot(number: number): ReactNode {
    const onDrop = (dayId: string): void =>
      revise((sheet) => moveDay(sheet, dayId, { week, day: number }));
    const held = days.filter(({ day }) => day === number);
    if (held.length > 0) {
      return held.map((day) => (
        <Box key={day.id} style={styles.day}>
          <Drag kind="day" carries={day.id} onDrop={onDrop}>
            <DayCard day={day} isNew={day.id === addedId} />
          </Drag>
        </Box>
      ));
    }
    return (
      <Box key={number}>
        <Drag kind="day" onDrop={onDrop}>
          <Touchable
            role="button"
            aria-label={t('programs.editor.addOn', { day: number })}
            style={styles.rest}
            onPress={() => add(number)}
          >
            <Caption>{t('programs.editor.rest')}</Caption>
            <Icon glyph={Plus} color="accent" size={16} />
          </Touchable>
        </Drag>
      </Box>
    );
  }

  return (
    <Stack role="group" aria-label={t('programs.week', { week })} gap={8}>
      <WeekHeading week={week} days={days} />
      {useIsWide() && days.length > 0 ? (
        <Row wrap style={styles.days}>
          {WEEKDAYS.flatMap(slot)}
        </Row>
      ) : (
        <>
          {days.map((day) => (
            <DayCard key={day.id} day={day} isNew={day.id === addedId} />
          ))}
          <Button
            label={t('programs.editor.addWorkout')}
            icon={Plus}
            onPress={() => add(nextFreeDay(days))}
          />
        </>
      )}
      <WeeklySets days={days} />
    </Stack>
  );
}
