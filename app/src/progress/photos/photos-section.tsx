import { POSES, type ProgressPhoto } from '@coached/domain/progress/photo';
import type { Day } from '@coached/domain/time/day';
import { orderBy, uniq, xor } from 'es-toolkit';
import Camera from 'lucide-react-native/icons/camera';
import Columns from 'lucide-react-native/icons/columns-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { Awaited } from '../../sync/awaited.tsx';
import { useHistory } from '../../sync/use-rows.ts';
import { useDates } from '../../time/use-dates.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Empty } from '../../ui/empty.tsx';
import { Row } from '../../ui/layout.tsx';
import { List } from '../../ui/list.tsx';
import { Caption } from '../../ui/text.tsx';
import { useBodyWords } from '../use-body-words.ts';
import { AddPhotoButton } from './add-photo-button.tsx';
import { PhotoTile } from './photo-tile.tsx';
import { useWeightKgNear } from './use-photo-facts.ts';

function PhotoDay({ day, children }: { day: Day; children: ReactNode }): ReactNode {
  const words = useBodyWords();
  const weightKg = useWeightKgNear(day);
  return (
    <Card
      title={useDates().day(day, 'withYear')}
      aside={weightKg !== undefined && <Caption>{words.amount('weightKg', weightKg, 1)}</Caption>}
    >
      <Row wrap top>
        {children}
      </Row>
    </Card>
  );
}

export function PhotosSection(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { scope, clientId, isViewer } = usePerson();
  const { rows, isComplete, loadMore } = useHistory(scope, 'progressPhotos');
  const photos = orderBy(rows, ['date', ({ pose }) => POSES.indexOf(pose)], ['desc', 'asc']);
  const [comparing, setComparing] = useState<string[]>();

  function press({ id }: ProgressPhoto): void {
    if (comparing) compare(xor(comparing, [id]));
    else go.to('Photo', { photoId: id, clientId });
  }

  function compare(chosen: string[]): void {
    const [photoId, otherId] = chosen;
    setComparing(otherId ? undefined : chosen);
    if (photoId && otherId) go.to('ComparePhotos', { photoId, otherId, clientId });
  }

  return (
    <>
      {comparing ? (
        <Banner
          icon={Columns}
          tone="accent"
          text={t('progress.photos.pickTwo')}
          action={{ label: t('app.cancel'), onPress: () => setComparing(undefined) }}
        />
      ) : (
        <Row>
          {isViewer && <AddPhotoButton />}
          {photos.length > 1 && (
            <Button
              label={t('progress.photos.compare')}
              icon={Columns}
              onPress={() =>
                compare(isComplete && photos.length === 2 ? photos.map(({ id }) => id) : [])
              }
            />
          )}
        </Row>
      )}
      <List
        spaced
        items={uniq(photos.map(({ date }) => date)).map((id) => ({ id }))}
        onEndReached={loadMore}
        renderItem={({ id: day }) => (
          <PhotoDay day={day}>
            {photos
              .filter(({ date }) => date === day)
              .map((photo) => (
                <PhotoTile
                  key={photo.id}
                  photo={photo}
                  checked={comparing?.includes(photo.id)}
                  onPress={() => press(photo)}
                />
              ))}
          </PhotoDay>
        )}
        empty={
          isComplete ? (
            <Empty
              icon={Camera}
              title={t('progress.photos.none')}
              text={t('progress.photos.noneHint')}
            />
          ) : (
            <Awaited />
          )
        }
      />
    </>
  );
}
