import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { ErrorBanner } from '../../ui/failure.tsx';
import { Row } from '../../ui/layout.tsx';
import { Pill } from '../../ui/pill.tsx';

interface Props {
  /** How many clients follow it, and how many of them lack its edits. */
  clients: number;
  behind: number;
  call: { isPending: boolean; error: Error | null };
  onPublish: () => void;
}

/** Whether clients have the edits made in a builder, and the button that sends them. */
export function PublishBar({ clients, behind, call, onPublish }: Props): ReactNode {
  const { t } = useTranslation();
  if (clients === 0) return null;
  if (behind === 0)
    return (
      <Row>
        <Pill
          tone="accent"
          icon={Check}
          label={t('programs.publish.current', { count: clients })}
        />
      </Row>
    );
  return (
    <>
      <Row wrap>
        <Pill tone="gold" icon={Pencil} label={t('programs.publish.draft')} />
        <Button
          label={t('programs.publish.to', { count: behind })}
          kind="primary"
          busy={call.isPending}
          onPress={onPublish}
        />
      </Row>
      <ErrorBanner error={call.error} />
    </>
  );
}
