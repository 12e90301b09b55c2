import { INVITE_DAYS, inviteLink } from '@coached/domain/coaching/invite';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../platform/platform.ts';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Row, Stack } from '../ui/layout.tsx';
import { QrCode } from '../ui/qr-code.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { toast } from '../ui/toast';
import { useAttempt } from '../ui/use-attempt.ts';

const styles = StyleSheet.create({
  centered: { alignItems: 'center', paddingVertical: 8 },
  code: { letterSpacing: 4 },
});

export function InviteCard({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const link = inviteLink(usePlatform().network.serverUrl, code);
  const copy = (text: string): void =>
    attempt(setStringAsync(text).then(() => toast.success(t('app.copied'))));
  return (
    <Card>
      <Stack style={styles.centered}>
        <Text variant="title" level={2} selectable style={styles.code}>
          {code}
        </Text>
        <QrCode label={t('coaching.invite.qr')} text={link} />
        <Caption centered>{t('coaching.invite.rules', { days: INVITE_DAYS })}</Caption>
      </Stack>
      <Row wrap>
        <Button
          label={t('coaching.invite.copyLink')}
          kind="primary"
          icon={Link}
          grow
          onPress={() => copy(link)}
        />
        <Button label={t('coaching.invite.copyCode')} icon={Copy} grow onPress={() => copy(code)} />
      </Row>
    </Card>
  );
}
