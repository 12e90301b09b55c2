import { markOf, type PlannedDay } from '@coached/domain/programs/adherence';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { Pill } from '../../ui/pill.tsx';

const LOOKS = { done: { tone: 'accent', icon: Check }, missed: { tone: 'red', icon: X } } as const;

/** Says that a workout was done or missed, and nothing of one still to come. */
export function MarkPill({ workout }: { workout: PlannedDay }): ReactNode {
  const { t } = useTranslation();
  const mark = markOf(workout, usePerson().today);
  if (workout.skipped && !workout.done) return <Pill label={t('programs.skipped')} />;
  return mark !== 'planned' && <Pill label={t(`programs.marks.${mark}`)} {...LOOKS[mark]} />;
}
