import { endCoachLink, getCoach } from '@coached/domain/coaching/routes';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';
import { Portrait } from '../accounts/portrait.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useAnswer } from '../sync/use-answer.ts';
import { useCall } from '../sync/use-call.ts';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Confirm } from '../ui/dialog.tsx';
import { IconTile } from '../ui/icon.tsx';
import { ListRow } from '../ui/list-row.tsx';

function LinkedCoach(): ReactNode {
  const { t } = useTranslation();
  const { id: clientId } = useViewer();
  const coach = useAnswer(getCoach, {}, { remember: true }).data?.coach;
  const name = coach?.displayName ?? t('coaching.yourCoach');
  const end = useCall(endCoachLink);
  const [isEnding, setEnding] = useState(false);
  return (
    <>
      <ListRow
        leading={<Portrait of={coach ?? { displayName: name }} />}
        title={name}
        detail={t('coaching.yourCoach')}
        trailing={<Button label={t('coaching.link.end')} onPress={() => setEnding(true)} />}
      />
      {isEnding && (
        <Confirm
          title={t('coaching.link.endTitle', { name })}
          text={t('coaching.link.endForClient', { name })}
          confirm={t('coaching.link.end')}
          destructive
          onConfirm={() => end.mutateAsync({ clientId })}
          onClose={() => setEnding(false)}
        />
      )}
    </>
  );
}

/** Who the viewer's coach is, with the way to end that or to begin it. */
export function CoachCard(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { coachId } = useViewer();
  return (
    <Card flush>
      {coachId ? (
        <LinkedCoach key={coachId} />
      ) : (
        <ListRow
          leading={<IconTile glyph={Ticket} size={40} />}
          title={t('coaching.join.title')}
          detail={t('coaching.join.enterCode')}
          onPress={() => go.to('Join')}
        />
      )}
    </Card>
  );
}
