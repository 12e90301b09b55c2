import type { CalendarWorkout } from '@coached/domain/programs/overview';
import { moveForm } from '@coached/domain/programs/replan';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo from 'lucide-react-native/icons/undo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useAct } from '../../sync/use-command.ts';
import { FormPicker, useSchemaForm } from '../../ui/form.tsx';
import { Row } from '../../ui/layout.tsx';
import { Menu } from '../../ui/menu.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { TailorDialog } from './tailor-dialog.tsx';

function MoveDialog({
  workout: { id: workoutId, date, time },
  onClose,
}: {
  workout: CalendarWorkout;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { scope, today } = usePerson();
  const act = useAct(scope);
  const form = useSchemaForm(moveForm, { date, time });
  return (
    <SaveDialog
      title={t('programs.move')}
      form={form}
      onSave={(to) => act('moveWorkout', { workoutId, from: today, ...to })}
      onClose={onClose}
    >
      <Row top>
        <FormPicker
          control={form.control}
          name="date"
          mode="date"
          label={t('workouts.details.date')}
          min={today}
          grow
        />
        <FormPicker
          control={form.control}
          name="time"
          mode="time"
          label={t('programs.timeOfDay')}
          grow
        />
      </Row>
    </SaveDialog>
  );
}

/** Moves or skips a workout that has not happened. */
export function WorkoutMenu({ workout }: { workout: CalendarWorkout }): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { scope, today, isViewer } = usePerson();
  const act = useAct(scope);
  const { id: workoutId, title, skipped } = workout;
  if (workout.done || workout.date < today) return null;
  return (
    <Menu
      label={t('app.optionsFor', { name: title })}
      title={title}
      items={[
        !isViewer &&
          !skipped && {
            label: t('programs.tailor.action'),
            icon: Pencil,
            dialog: (close) => <TailorDialog workout={workout} onClose={close} />,
          },
        !skipped && {
          label: t('programs.move'),
          icon: CalendarDays,
          dialog: (close) => <MoveDialog workout={workout} onClose={close} />,
        },
        {
          label: t(skipped ? 'programs.unskip' : 'programs.skip'),
          icon: skipped ? Undo : SkipForward,
          onPress: () => attempt(act('skipWorkout', { workoutId, skipped: !skipped })),
        },
      ]}
    />
  );
}
