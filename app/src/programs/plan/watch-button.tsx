import type { ScheduledWorkout } from '@coached/domain/programs/enrollment';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VideoPlayer } from '../../media/video-player.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';

export function WatchButton({
  workout: { title, videoKey },
}: {
  workout: ScheduledWorkout;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (videoKey === null) return null;
  return (
    <>
      <Button label={t('programs.tailor.watch')} icon={CirclePlay} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={title} large onClose={() => setOpen(false)}>
          <VideoPlayer mediaKey={videoKey} />
        </Dialog>
      )}
    </>
  );
}
