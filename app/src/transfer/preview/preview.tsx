import { type ImportPreview, unanswered } from '@coached/domain/transfer/preview';
import { type ImportAnswers, QUESTIONS } from '@coached/domain/transfer/questions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner.tsx';
import { Card } from '../../ui/card.tsx';
import { ChoiceField } from '../../ui/chips.tsx';
import { FoundSummary } from './found-summary.tsx';
import { type MatchChanges, MatchesCard } from './matches-card.tsx';
import { RosterCards } from './roster-cards.tsx';
import { SkippedCard } from './skipped-card.tsx';

interface Props {
  preview: ImportPreview;
  answers: ImportAnswers;
  changed: MatchChanges;
  onAnswer: (answers: ImportAnswers) => void;
  onChange: (change: MatchChanges) => void;
}

export function Preview({ preview, answers, changed, onAnswer, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { questions, roster, tallies, exercises: named } = preview;
  return (
    <>
      {questions.length > 0 && (
        <Card title={t('transfer.unsaid')}>
          {questions.map(({ name }) => (
            <ChoiceField
              key={name}
              label={t(`transfer.questions.${name}`)}
              options={QUESTIONS[name].map((value) => ({
                value,
                label: t(`transfer.answers.${value}`),
              }))}
              value={answers[name]}
              onChange={(value) => onAnswer({ [name]: value })}
            />
          ))}
        </Card>
      )}
      {unanswered(preview, answers).length === 0 && (
        <>
          {tallies.length === 0 && <Banner tone="gold" text={t('transfer.nothingNew')} />}
          {roster ? (
            <RosterCards {...roster} onChange={(columns) => onAnswer({ columns })} />
          ) : (
            <FoundSummary {...preview} />
          )}
          {named.length > 0 && <MatchesCard named={named} changed={changed} onChange={onChange} />}
          <SkippedCard {...preview} />
        </>
      )}
    </>
  );
}
