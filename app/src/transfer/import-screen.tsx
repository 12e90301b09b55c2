import { unanswered } from '@coached/domain/transfer/preview';
import {
  answerImport,
  confirmImport,
  type FileImport,
  undoImport,
} from '@coached/domain/transfer/routes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { Answered } from '../sync/answered.tsx';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Loading } from '../ui/empty.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import { ProgressBar } from '../ui/progress-bar.tsx';
import { Caption } from '../ui/text.tsx';
import { ImportOutcome } from './import-outcome.tsx';
import type { MatchChanges } from './preview/matches-card.tsx';
import { Preview } from './preview/preview.tsx';
import { isWorkingOn, useImport } from './use-import.ts';

function Working({ state, percent }: FileImport): ReactNode {
  const { t } = useTranslation();
  const label = t(`transfer.states.${state}`);
  return (
    <Card title={label}>
      {percent > 0 ? <ProgressBar label={label} value={percent} max={100} /> : <Loading />}
      <Caption>{t('transfer.goesOn')}</Caption>
    </Card>
  );
}

function isPreviewing({ state, preview }: FileImport): boolean {
  return preview !== null && (state === 'ready' || state === 'reading');
}

export function ImportScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { answer, step } = useImport(id);
  const [changed, setChanged] = useState<MatchChanges>({});
  const { data } = answer;
  const matches = Object.entries(changed).map(([nameId, match]) => ({
    id: nameId,
    exerciseId: match?.id ?? null,
  }));

  const footer = data?.preview && isPreviewing(data) && (
    <>
      <ErrorBanner error={step.error} />
      <Button
        label={t('transfer.confirm')}
        kind="primary"
        large
        busy={step.isPending || isWorkingOn(data)}
        disabled={
          isWorkingOn(data) ||
          data.preview.tallies.length === 0 ||
          unanswered(data.preview, data.answers).length > 0
        }
        onPress={() => step.mutate((api) => api.call(confirmImport, { id, matches }))}
      />
    </>
  );

  function contentOf(current: FileImport): ReactNode {
    const { preview, answers } = current;
    if (!preview || !isPreviewing(current))
      return isWorkingOn(current) ? (
        <Working {...current} />
      ) : (
        <ImportOutcome
          {...current}
          onUndo={() => step.mutateAsync((api) => api.call(undoImport, { id }))}
        />
      );
    return (
      <Preview
        preview={preview}
        answers={answers}
        changed={changed}
        onAnswer={(given) =>
          !isWorkingOn(current) &&
          !step.isPending &&
          step.mutate((api) => api.call(answerImport, { id, answers: { ...answers, ...given } }))
        }
        onChange={(change) => setChanged({ ...changed, ...change })}
      />
    );
  }

  return (
    <DetailScreen title={t('transfer.title')} subtitle={data?.name} width="form" footer={footer}>
      <Answered answer={answer}>{contentOf}</Answered>
    </DetailScreen>
  );
}
