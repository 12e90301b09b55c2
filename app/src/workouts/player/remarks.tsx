import type { RunningExercise } from '@coached/domain/workouts/running/workout';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useRow } from '../../sync/use-rows.ts';
import { type Glyph, Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Caption } from '../../ui/text.tsx';
import { useAmounts } from '../../units/use-amounts.ts';

function Remark({ glyph, text }: { glyph: Glyph; text: string | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Row top>
      <Icon glyph={glyph} color="muted" size={16} />
      <Caption color="text" grow>
        {text}
      </Caption>
    </Row>
  );
}

/** What the coach, the player and the lifter have to say about an exercise. */
export function Remarks({
  prescription,
  advice,
  note,
}: Pick<RunningExercise, 'prescription' | 'advice' | 'note'>): ReactNode {
  const { t } = useTranslation();
  const weight = useAmounts().full(advice?.weightKg ?? 0, 'weight');
  const pinned = useRow(usePerson().scope, 'exerciseNotes', prescription.exerciseId);
  return (
    <>
      <Remark glyph={MessageSquareText} text={prescription.notes} />
      <Remark
        glyph={Lightbulb}
        text={
          advice && t(`workouts.player.advice.${advice.reason}`, { weight, count: advice.count })
        }
      />
      <Remark glyph={Pin} text={pinned?.note} />
      <Remark glyph={Pencil} text={note} />
    </>
  );
}
