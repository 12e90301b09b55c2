import type { Term } from '@coached/domain/workouts/terms';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dialog } from '../../ui/dialog.tsx';
import { Touchable } from '../../ui/elements';
import { Pill } from '../../ui/pill.tsx';
import { Text } from '../../ui/text.tsx';
import { TARGET, type Tone } from '../../ui/theme.ts';

const styles = StyleSheet.create({
  chip: { minHeight: TARGET, marginRight: 8, justifyContent: 'center' },
});

/** A piece of jargon that explains itself on a tap. */
export function TermChip({
  term,
  label,
  tone,
}: {
  term: Term;
  label: string;
  tone?: Tone;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable
        role="button"
        aria-label={t('workouts.player.explain', { name: label })}
        onPress={() => setOpen(true)}
        style={styles.chip}
      >
        <Pill label={label} icon={Info} tone={tone} />
      </Touchable>
      {isOpen && (
        <Dialog title={t(`workouts.terms.${term}.name`)} onClose={() => setOpen(false)}>
          <Text>{t(`workouts.terms.${term}.text`)}</Text>
        </Dialog>
      )}
    </>
  );
}
