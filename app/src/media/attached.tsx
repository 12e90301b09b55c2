import type { Attachment } from '@coached/client/media/attachment';
import Film from 'lucide-react-native/icons/film';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { IconButton } from '../ui/button.tsx';
import { IconTile } from '../ui/icon.tsx';
import { Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { RADIUS } from '../ui/theme.ts';

const styles = StyleSheet.create({
  image: { width: 56, height: 56, borderRadius: RADIUS.control },
});

/** A file that will go with what is being written. */
export function Attached({
  attachment: { kind, uri },
  onRemove,
}: {
  attachment: Attachment;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const name = t(`media.kinds.${kind}`);
  return (
    <Row gap={12}>
      {kind === 'image' ? (
        <Image source={{ uri }} alt="" style={styles.image} />
      ) : (
        <IconTile glyph={Film} tone="accent" size={56} />
      )}
      <Text variant="label" grow>
        {name}
      </Text>
      <IconButton label={t('app.remove', { name })} icon={X} onPress={onRemove} />
    </Row>
  );
}
