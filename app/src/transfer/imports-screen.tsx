import { listImports } from '@coached/domain/transfer/routes';
import { useIsFocused } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Sheet from 'lucide-react-native/icons/sheet';
import Users from 'lucide-react-native/icons/users';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { useGo } from '../navigation/use-go.ts';
import { facts } from '../strings/facts.ts';
import { useAnswer } from '../sync/use-answer.ts';
import { useMoment } from '../time/use-moment.ts';
import { Card } from '../ui/card.tsx';
import { IconTile } from '../ui/icon.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { FileChooser } from './file-chooser.tsx';

const KINDS = [
  ['workouts', Dumbbell],
  ['health', HeartPulse],
  ['devices', Watch],
  ['spreadsheet', Sheet],
  ['coached', Archive],
  ['roster', Users],
] as const;

function EarlierImports(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const moment = useMoment();
  const imports = useAnswer(listImports, {}).data?.imports ?? [];
  return (
    imports.length > 0 && (
      <Card flush title={t('transfer.earlier')}>
        {imports.map(({ id, name, state, createdAt }) => (
          <ListRow
            key={id}
            title={name}
            detail={facts(t(`transfer.states.${state}`), moment(createdAt))}
            onPress={() => go.to('Import', { id })}
          />
        ))}
      </Card>
    )
  );
}

export function ImportsScreen(): ReactNode {
  const { t } = useTranslation();
  const isCoach = useViewer().roles.includes('coach');
  // The list asks again whenever it comes back into sight.
  const isInSight = useIsFocused();
  return (
    <DetailScreen title={t('transfer.title')} width="form">
      <FileChooser />
      {isInSight && <EarlierImports />}
      <Card flush title={t('transfer.whatWorks')}>
        {KINDS.filter(([kind]) => isCoach || kind !== 'roster').map(([kind, glyph]) => (
          <ListRow
            key={kind}
            leading={<IconTile glyph={glyph} size={40} />}
            title={t(`transfer.brings.${kind}`)}
            detail={t(`transfer.brings.${kind}Hint`)}
          />
        ))}
      </Card>
    </DetailScreen>
  );
}
