import type { Attachment } from '@coached/client/media/attachment';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Film from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Picture, usePlatform } from '../platform/platform.ts';
import { usePermission } from '../platform/use-permission.ts';
import { videos } from '../platform/videos.ts';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import type { Glyph } from '../ui/icon.tsx';
import { Row } from '../ui/layout.tsx';
import { Steps } from '../ui/steps.tsx';
import { useAttempt } from '../ui/use-attempt.ts';

type Source = 'take' | 'choose';

interface Props<Picked> extends Record<Source, { label: string; icon: Glyph }> {
  pickers: Record<Source, () => Promise<Picked | null>>;
  onPicked: (picked: Picked) => unknown;
}

/** The camera and the library. With the camera denied, it says how to allow it. */
function Sources<Picked>({ pickers, take, choose, onPicked }: Props<Picked>): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { pictures } = usePlatform();
  const { data: isDenied, refetch } = usePermission('camera', pictures.isCameraDenied);
  const [showsSteps, setShowsSteps] = useState(false);
  const {
    mutate: pick,
    isPending,
    variables: source,
    error,
  } = useMutation({
    async mutationFn(from: Source) {
      const picked = await pickers[from]();
      await (picked ? onPicked(picked) : refetch());
    },
  });
  return (
    <>
      {isDenied && <Banner icon={CameraOff} tone="gold" text={t('media.camera.denied')} />}
      <Row wrap>
        {isDenied ? (
          <Button
            label={t('media.camera.openSettings')}
            icon={Settings}
            grow
            onPress={() =>
              pictures.openSettings ? attempt(pictures.openSettings()) : setShowsSteps(true)
            }
          />
        ) : (
          <Button
            {...take}
            grow
            busy={isPending && source === 'take'}
            onPress={() => pick('take')}
          />
        )}
        <Button
          {...choose}
          grow
          busy={isPending && source === 'choose'}
          onPress={() => pick('choose')}
        />
      </Row>
      {isDenied && showsSteps && <Steps steps={t('media.camera.steps', { returnObjects: true })} />}
      <ErrorBanner error={error} />
    </>
  );
}

export function PictureSources({ onPicked }: Pick<Props<Picture>, 'onPicked'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Sources
      pickers={usePlatform().pictures}
      take={{ label: t('media.take'), icon: Camera }}
      choose={{ label: t('media.choose'), icon: Images }}
      onPicked={onPicked}
    />
  );
}

export function VideoSources({ onPicked }: Pick<Props<Attachment>, 'onPicked'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Sources
      pickers={videos}
      take={{ label: t('media.film'), icon: Video }}
      choose={{ label: t('media.chooseVideo'), icon: Film }}
      onPicked={onPicked}
    />
  );
}
