import type { Upload } from '@coached/client/media/uploads';
import { hasFailed } from '@coached/client/sync/unsent';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSay } from '../strings/use-say.ts';
import { IconButton } from '../ui/button.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { UploadState } from './upload-state.tsx';

export function UploadRow({
  upload,
  onDiscard,
}: {
  upload: Upload;
  onDiscard: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const say = useSay();
  const { key, kind, delivery } = upload;
  return (
    <ListRow
      title={t(`media.upload.${kind}`)}
      detail={delivery.state === 'refused' && say(delivery.problem.message)}
      trailing={
        <>
          <UploadState mediaKey={key} />
          {hasFailed(upload) && (
            <IconButton label={t('app.discard')} icon={Trash} onPress={onDiscard} />
          )}
        </>
      }
    />
  );
}
