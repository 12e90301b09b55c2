import { type Enrollment, timetableForm } from '@coached/domain/programs/enrollment';
import type { Day } from '@coached/domain/time/day';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useAct } from '../../sync/use-command.ts';
import { Confirm } from '../../ui/dialog.tsx';
import { useSchemaForm } from '../../ui/form.tsx';
import { Menu, type MenuItem } from '../../ui/menu.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';
import { TimetableCard } from '../placing/timetable-card.tsx';
import { PlanSwapDialog } from './plan-swap-dialog.tsx';
import { usePlan } from './use-plan.ts';

interface Props {
  enrollment: Enrollment;
  /** The first day that a new timetable would use. A paused program has none. */
  startDate: Day | undefined;
}

function TimetableDialog({
  enrollment: { id: enrollmentId, weekdays, time },
  startDate,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { scope, today } = usePerson();
  const act = useAct(scope);
  const form = useSchemaForm(timetableForm(weekdays.length), { startDate, weekdays, time });
  return (
    <SaveDialog
      title={t('programs.replan')}
      form={form}
      onSave={(timetable) => act('replanEnrollment', { enrollmentId, from: today, ...timetable })}
      onClose={onClose}
    >
      <TimetableCard control={form.control} earliest={today} outcome={t('programs.replanHint')} />
    </SaveDialog>
  );
}

export function EnrollmentMenu(props: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { scope, today, clientId } = usePerson();
  const act = useAct(scope);
  const { id: enrollmentId, title } = props.enrollment;
  const lastDate = usePlan().workouts.at(-1)?.date;

  function ending(state: 'completed' | 'abandoned'): MenuItem {
    const label = t(`programs.end.${state}`);
    const destructive = state === 'abandoned';
    return {
      label,
      icon: destructive ? X : Check,
      destructive,
      dialog: (close) => (
        <Confirm
          title={title}
          text={t('programs.end.text')}
          confirm={label}
          destructive={destructive}
          onConfirm={() => act('endEnrollment', { enrollmentId, from: today, state })}
          onClose={close}
        />
      ),
    };
  }

  return (
    <Menu
      label={t('app.optionsFor', { name: title })}
      title={title}
      items={[
        props.startDate !== undefined && {
          label: t('programs.replan'),
          icon: CalendarDays,
          dialog: (close) => <TimetableDialog {...props} onClose={close} />,
        },
        clientId !== undefined &&
          props.startDate !== undefined && {
            label: t('programs.tailor.swap'),
            icon: ArrowLeftRight,
            dialog: (close) => <PlanSwapDialog enrollmentId={enrollmentId} onClose={close} />,
          },
        clientId !== undefined && {
          label: t('programs.tailor.queue'),
          icon: ListPlus,
          onPress: () => go.to('Assign', { to: clientId, after: lastDate }),
        },
        ending('completed'),
        ending('abandoned'),
      ]}
    />
  );
}
