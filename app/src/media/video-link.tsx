import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/icon.tsx';
import { Row, Stack } from '../ui/layout.tsx';
import { Link } from '../ui/link';
import { Caption, Text } from '../ui/text.tsx';

/** A video elsewhere opens there, so that the app itself calls no other site. */
export function VideoLink({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={12} style={{ padding: 16 }}>
      <Icon glyph={ExternalLink} color="accent" />
      <Stack gap={0} grow>
        <Text variant="label" color="accent">
          <Link url={url}>{t('media.openLink')}</Link>
        </Text>
        <Caption numberOfLines={1}>{url}</Caption>
      </Stack>
    </Row>
  );
}
