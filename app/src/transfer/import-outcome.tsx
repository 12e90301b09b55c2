import type { ImportPreview } from '@coached/domain/transfer/preview';
import type { FileImport } from '@coached/domain/transfer/routes';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useSay } from '../strings/use-say.ts';
import { Button } from '../ui/button.tsx';
import { Confirm } from '../ui/dialog.tsx';
import { Empty } from '../ui/empty.tsx';
import { FoundSummary } from './preview/found-summary.tsx';
import { SkippedCard } from './preview/skipped-card.tsx';

type Props = FileImport & { onUndo: () => Promise<unknown> };

function Imported({ preview, onUndo }: Props & { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const isHistory = useViewer().roles.includes('client') && !preview.roster;
  const hasWorkouts = preview.tallies.some(({ of }) => of === 'workouts');
  const [isAsking, setAsking] = useState(false);

  function look(): void {
    if (!isHistory) go.toTab('Clients');
    else if (hasWorkouts) go.toTab('Train', { section: 'history' });
    else go.toTab('Progress');
  }

  return (
    <>
      <Empty icon={CircleCheck} title={t('transfer.states.done')}>
        <Button
          label={t(isHistory ? 'transfer.seeHistory' : 'transfer.seeClients')}
          kind="primary"
          onPress={look}
        />
        <Button label={t('transfer.undo')} onPress={() => setAsking(true)} />
      </Empty>
      <FoundSummary {...preview} />
      <SkippedCard {...preview} />
      {isAsking && (
        <Confirm
          title={t('transfer.undo')}
          text={t('transfer.undoText')}
          confirm={t('app.undo')}
          destructive
          onConfirm={onUndo}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** An import that is done, was undone, or failed. */
export function ImportOutcome(props: Props): ReactNode {
  const { t } = useTranslation();
  const say = useSay();
  const go = useGo();
  const { state, preview, problem } = props;
  if (state === 'done' && preview) return <Imported {...props} preview={preview} />;
  return (
    <Empty
      icon={problem ? CircleAlert : Undo2}
      tone={problem ? 'red' : 'neutral'}
      title={t(`transfer.states.${state}`)}
      text={problem ? say(problem) : t('transfer.undoneText')}
    >
      <Button label={t('transfer.chooseAnother')} onPress={() => go.backTo('Imports')} />
    </Empty>
  );
}
