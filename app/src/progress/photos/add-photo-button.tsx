import { addPhoto } from '@coached/client/progress/progress';
import { POSES } from '@coached/domain/progress/photo';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { usePerson } from '../../accounts/person.tsx';
import { PictureSources } from '../../media/sources.tsx';
import type { Picture } from '../../platform/platform.ts';
import { useClient } from '../../sync/use-client.ts';
import { useRows } from '../../sync/use-rows.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Caption } from '../../ui/text.tsx';
import { DetailsDialog } from './details-dialog.tsx';

export function AddPhotoButton({
  kind = 'primary',
}: {
  kind?: 'primary' | 'secondary';
}): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { scope, today } = usePerson();
  const taken = useRows(scope, 'progressPhotos').filter(({ date }) => date === today);
  const nextPose = POSES.find((each) => !taken.some(({ pose }) => pose === each)) ?? 'front';
  const [step, setStep] = useState<'picking' | Picture>();
  const title = t('progress.photos.add');
  const close = (): void => setStep(undefined);
  return (
    <>
      <Button label={title} kind={kind} icon={Camera} grow onPress={() => setStep('picking')} />
      {step === 'picking' && (
        <Dialog title={title} onClose={close}>
          <PictureSources onPicked={setStep} />
          <Caption>{t('progress.photos.private')}</Caption>
        </Dialog>
      )}
      {typeof step === 'object' && (
        <DetailsDialog
          title={title}
          date={today}
          pose={nextPose}
          onSave={(details) => addPhoto(client, step, details)}
          onClose={close}
        >
          <Image
            source={{ uri: step.uri }}
            aria-label={t('progress.photos.preview')}
            resizeMode="contain"
            style={{ height: 260 }}
          />
        </DetailsDialog>
      )}
    </>
  );
}
