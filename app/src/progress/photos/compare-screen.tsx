import type { ProgressPhoto } from '@coached/domain/progress/photo';
import { daysBetween } from '@coached/domain/time/day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ForPerson } from '../../coaching/for-person.tsx';
import { MediaImage } from '../../media/media-image.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { WithRow } from '../../sync/with-row.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Stats } from '../../ui/stats.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useBodyWords } from '../use-body-words.ts';
import { PORTRAIT } from './photo-tile.tsx';
import { usePhotoName, useWeightKgNear } from './use-photo-facts.ts';

function Side({
  photo,
  weightKg,
}: {
  photo: ProgressPhoto;
  weightKg: number | undefined;
}): ReactNode {
  const words = useBodyWords();
  const name = usePhotoName(photo);
  return (
    <Stack role="group" aria-label={name} gap={4} grow>
      <MediaImage mediaKey={photo.storageKey} label={name} aspectRatio={PORTRAIT} fit="contain" />
      <Caption centered>{name}</Caption>
      {weightKg !== undefined && (
        <Text variant="strong" centered figures>
          {words.amount('weightKg', weightKg, 1)}
        </Text>
      )}
    </Stack>
  );
}

function Comparison({ one, other }: { one: ProgressPhoto; other: ProgressPhoto }): ReactNode {
  const { t } = useTranslation();
  const words = useBodyWords();
  const [before, after] = one.date <= other.date ? [one, other] : [other, one];
  const fromKg = useWeightKgNear(before.date);
  const toKg = useWeightKgNear(after.date);
  return (
    <DetailScreen title={t('progress.photos.compare')}>
      <Row top>
        <Side photo={before} weightKg={fromKg} />
        <Side photo={after} weightKg={toKg} />
      </Row>
      <Stats
        stats={[
          {
            label: t('progress.photos.apart'),
            value: t('progress.photos.days', { count: daysBetween(before.date, after.date) }),
          },
          {
            label: t('progress.photos.weightChange'),
            value: fromKg && toKg ? words.change('weightKg', toKg - fromKg) : t('app.none'),
          },
        ]}
      />
    </DetailScreen>
  );
}

export function CompareScreen({
  photoId,
  otherId,
  clientId,
}: {
  photoId: string;
  otherId: string;
  clientId?: string;
}): ReactNode {
  return (
    <ForPerson clientId={clientId}>
      <WithRow entity="progressPhotos" id={photoId}>
        {(one) => (
          <WithRow entity="progressPhotos" id={otherId}>
            {(other) => <Comparison one={one} other={other} />}
          </WithRow>
        )}
      </WithRow>
    </ForPerson>
  );
}
