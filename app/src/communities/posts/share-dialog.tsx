import { type Shared, sharedWorkout } from '@coached/domain/communities/post';
import { orderBy, pick } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useRows } from '../../sync/use-rows.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { Stack } from '../../ui/layout.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Text } from '../../ui/text.tsx';
import { SharedCard } from './shared-card.tsx';

const OFFERED = 8;

function useShareable(): { id: string; shared: Shared }[] {
  const { scope } = usePerson();
  const logs = orderBy(useRows(scope, 'workoutLogs'), ['startedAt'], ['desc']).slice(0, OFFERED);
  const bests = orderBy(useRows(scope, 'personalBests'), ['achievedAt'], ['desc']).slice(
    0,
    OFFERED,
  );
  const records = useRows(scope, 'exerciseRecords');
  const earned = orderBy(useRows(scope, 'badges'), ['earnedAt'], ['desc']);
  return [
    ...logs.map((log) => ({ id: log.id, shared: sharedWorkout(log) })),
    ...bests.flatMap(({ id, exerciseId, kind, value }) => {
      const exercise = records.find((each) => each.id === exerciseId);
      return exercise
        ? { id, shared: { best: { ...pick(exercise, ['name', 'measure', 'load']), kind, value } } }
        : [];
    }),
    ...earned.map(({ id }) => ({ id, shared: { badgeId: id } })),
  ];
}

const KINDS = ['workout', 'best', 'badgeId'] as const;

export function ShareDialog({ onChoose }: { onChoose: (shared?: Shared) => void }): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('workout');
  const offered = useShareable().filter(({ shared }) => kind in shared);
  return (
    <Dialog title={t('communities.share.action')} tall onClose={() => onChoose()}>
      <Segmented
        label={t('app.sections')}
        options={KINDS.map((value) => ({ value, label: t(`communities.share.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {offered.length === 0 && <Text color="muted">{t('communities.share.none')}</Text>}
      <Stack gap={8}>
        {offered.map(({ id, shared }) => (
          <SharedCard key={id} shared={shared} onPress={() => onChoose(shared)} />
        ))}
      </Stack>
    </Dialog>
  );
}
