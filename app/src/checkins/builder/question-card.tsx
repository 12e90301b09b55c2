import {
  type FormQuestion,
  positionAfterMove,
  questionFields,
} from '@coached/domain/checkins/form';
import { BODY_FIELDS } from '@coached/domain/progress/measurement';
import type { Edit } from '@coached/domain/sync/entities';
import { intersection } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptions } from '../../strings/use-say.ts';
import { IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ChooseMany } from '../../ui/chips.tsx';
import { Row } from '../../ui/layout.tsx';
import { Pill } from '../../ui/pill.tsx';
import { SavedText } from '../../ui/saved-text.tsx';

interface Props {
  question: FormQuestion;
  /** All of its form's, in order. */
  questions: readonly FormQuestion[];
  onEdit: (fields: Edit<'checkInQuestions'>) => void;
  onRemove: () => void;
}

function Particulars({ question, onEdit }: Pick<Props, 'question' | 'onEdit'>): ReactNode {
  const { t } = useTranslation();
  const bodyFields = useOptions(BODY_FIELDS, (each) => `progress.fields.${each}`);
  const saved = (field: 'low' | 'high' | 'choices'): ReactNode => (
    <SavedText
      label={t(`checkIns.${field}`)}
      grow={field !== 'choices'}
      multiline={field === 'choices'}
      schema={questionFields[field]}
      value={question[field]}
      onSave={(text) => onEdit({ [field]: text })}
    />
  );
  switch (question.kind) {
    case 'scale':
      return (
        <Row top>
          {saved('low')}
          {saved('high')}
        </Row>
      );
    case 'choice':
      return saved('choices');
    case 'measurements':
      return (
        <ChooseMany
          label={t('checkIns.bodyFields')}
          options={bodyFields}
          value={question.bodyFields}
          onChange={(chosen) =>
            chosen.length > 0 && onEdit({ bodyFields: intersection(BODY_FIELDS, chosen) })
          }
        />
      );
    default:
      return null;
  }
}

export function QuestionCard({ question, questions, onEdit, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const index = questions.indexOf(question);
  const name = t('checkIns.question', { number: index + 1 });
  const move = (step: -1 | 1): void =>
    onEdit({ position: positionAfterMove(questions, index, step) });
  return (
    <Card gap={8}>
      <Row gap={0}>
        <Row grow>
          <Pill label={t(`checkIns.kinds.${question.kind}`)} />
        </Row>
        <IconButton
          label={t('app.moveUp', { name })}
          icon={ArrowUp}
          disabled={index === 0}
          onPress={() => move(-1)}
        />
        <IconButton
          label={t('app.moveDown', { name })}
          icon={ArrowDown}
          disabled={index === questions.length - 1}
          onPress={() => move(1)}
        />
        <IconButton label={t('app.remove', { name })} icon={Trash} onPress={onRemove} />
      </Row>
      <SavedText
        label={name}
        schema={questionFields.label}
        value={question.label}
        onSave={(label) => onEdit({ label })}
      />
      <Particulars question={question} onEdit={onEdit} />
    </Card>
  );
}
