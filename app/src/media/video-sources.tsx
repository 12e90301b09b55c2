import type { Attachment } from '@coached/client/media/attachment';
import { useMutation } from '@tanstack/react-query';
import Film from 'lucide-react-native/icons/film';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { videos } from '../platform/videos.ts';
import { Button } from '../ui/button.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import { Row } from '../ui/layout.tsx';

export function VideoSources({
  onPicked,
}: {
  onPicked: (video: Attachment) => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const {
    mutate: pickFrom,
    isPending,
    variables: source,
    error,
  } = useMutation({
    async mutationFn(from: keyof typeof videos) {
      const video = await videos[from]();
      if (video) await onPicked(video);
    },
  });
  return (
    <>
      <Row wrap>
        <Button
          label={t('media.film')}
          icon={Video}
          grow
          busy={isPending && source === 'take'}
          onPress={() => pickFrom('take')}
        />
        <Button
          label={t('media.chooseVideo')}
          icon={Film}
          grow
          busy={isPending && source === 'choose'}
          onPress={() => pickFrom('choose')}
        />
      </Row>
      <ErrorBanner error={error} />
    </>
  );
}
