import { BRINGS, type Connectable } from '@coached/domain/devices/connection';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sourceName } from '../strings/source-name.ts';
import { Button } from '../ui/button.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import { Row } from '../ui/layout.tsx';
import { Pill } from '../ui/pill.tsx';
import { Text } from '../ui/text.tsx';
import { KIND_GLYPHS } from './glyphs.ts';

interface Props {
  id: Connectable;
  onAgree: () => Promise<unknown>;
  onClose: () => void;
}

/** Says what will be read and who will see it, straight before the source's own question. */
export function ConsentDialog({ id, onAgree, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: onAgree, onSuccess: onClose });
  const name = sourceName(id);
  return (
    <Dialog
      title={t('devices.connectTo', { name })}
      onClose={onClose}
      actions={
        <Button
          label={t('devices.consent.agree')}
          kind="primary"
          large
          grow
          busy={isPending}
          onPress={mutate}
        />
      }
    >
      <Text>{t('devices.consent.reads', { name })}</Text>
      <Row wrap>
        {BRINGS[id].map((kind) => (
          <Pill
            key={kind}
            tone="accent"
            icon={KIND_GLYPHS[kind]}
            label={t(`devices.kinds.${kind}`)}
          />
        ))}
      </Row>
      <Text>{t('devices.consent.shared')}</Text>
      <Text color="muted">{t('devices.consent.control')}</Text>
      <ErrorBanner error={error} />
    </Dialog>
  );
}
