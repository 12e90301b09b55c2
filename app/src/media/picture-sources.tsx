import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Picture, usePlatform } from '../platform/platform.ts';
import { usePermission } from '../platform/use-permission.ts';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import { Row } from '../ui/layout.tsx';
import { Steps } from '../ui/steps.tsx';
import { useAttempt } from '../ui/use-attempt.ts';

/** The camera and the library. With the camera denied, it says how to allow it. */
export function PictureSources({
  onPicked,
}: {
  onPicked: (picture: Picture) => unknown;
}): ReactNode {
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
    async mutationFn(from: 'take' | 'choose') {
      const picture = await pictures[from]();
      await (picture ? onPicked(picture) : refetch());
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
            label={t('media.take')}
            icon={Camera}
            grow
            busy={isPending && source === 'take'}
            onPress={() => pick('take')}
          />
        )}
        <Button
          label={t('media.choose')}
          icon={Images}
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
