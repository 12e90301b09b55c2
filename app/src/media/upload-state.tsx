import { hasFailed } from '@coached/client/sync/unsent';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatePill } from '../sync/sync-pill.tsx';
import { useSelected } from '../sync/use-client.ts';
import { FieldError } from '../ui/field.tsx';
import { Row } from '../ui/layout.tsx';
import { Pill } from '../ui/pill.tsx';

/** How far a file has got on its way to the server. It says nothing of one that has arrived. */
export function UploadState({ mediaKey }: { mediaKey: string }): ReactNode {
  const { t } = useTranslation();
  const upload = useSelected(({ uploads }) =>
    uploads.waiting().find(({ key }) => key === mediaKey),
  );
  const share = useSelected(({ uploads }) => uploads.progressOf(mediaKey));
  if (!upload) return null;
  if (share) return <Pill icon={CloudUpload} tone="gold" label={t('media.sent', { share })} />;
  return <StatePill state={hasFailed(upload) ? 'failed' : 'pending'} />;
}

/** The same on a line of its own, with the reason if the server refused the file. */
export function UploadProgress({ mediaKey }: { mediaKey: string }): ReactNode {
  const delivery = useSelected(
    ({ uploads }) => uploads.waiting().find(({ key }) => key === mediaKey)?.delivery,
  );
  return (
    delivery && (
      <Row wrap>
        <UploadState mediaKey={mediaKey} />
        {delivery.state === 'refused' && <FieldError error={delivery.problem.message} />}
      </Row>
    )
  );
}
