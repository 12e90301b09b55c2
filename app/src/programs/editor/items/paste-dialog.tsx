import { faultIn } from '@coached/domain/contract/validate';
import { pastedText, prescribe, readPasted } from '@coached/domain/programs/notation/lines';
import type { Prescription } from '@coached/domain/programs/prescription';
import { message, type Message } from '@coached/domain/strings/message';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnSearch } from '../../../exercises/use-own-exercises.ts';
import { facts } from '../../../strings/facts.ts';
import { useSay } from '../../../strings/use-say.ts';
import { useClient } from '../../../sync/use-client.ts';
import { useDraftText } from '../../../sync/use-draft-text.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Dialog } from '../../../ui/dialog.tsx';
import { ErrorBanner } from '../../../ui/failure.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { TextField } from '../../../ui/input.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { Caption, Text } from '../../../ui/text.tsx';
import { useAmounts } from '../../../units/use-amounts.ts';
import { usePrescriptionText } from '../../use-prescription-text.ts';
import type { ChangeItems } from '../builder.ts';

type Previewed = { id: string; written: string } & (
  | { item: Prescription; name: string; fault?: never }
  | { item?: never; fault: Message }
);

function PreviewRow({ line }: { line: Previewed }): ReactNode {
  const say = useSay();
  const textOf = usePrescriptionText();
  return (
    <Row top role="listitem">
      <Icon glyph={line.item ? Check : CircleAlert} color={line.item ? 'accent' : 'red'} />
      <Stack gap={0} grow>
        <Text variant="label" numberOfLines={2}>
          {line.item ? line.name : line.written}
        </Text>
        {line.item ? (
          <Caption>{facts(textOf(line.item, 'full'), line.item.notes)}</Caption>
        ) : (
          <Caption color="red">{say(line.fault)}</Caption>
        )}
      </Stack>
    </Row>
  );
}

export function PasteDialog({
  changeItems,
  onClose,
}: {
  changeItems: ChangeItems;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const search = useOwnSearch();
  const { system } = useAmounts();
  const [pasteId] = useState(useClient().newId);
  const [pasted, setPasted] = useDraftText('pasted workout');
  const tooLong = faultIn(pastedText, pasted);

  const lines = (tooLong ? [] : readPasted(pasted, system)).map(
    ({ written, name, typed, error, group, notes }, index): Previewed => {
      const id = `${pasteId}-${index}`;
      const [exercise] = search(name);
      if (!exercise || !typed)
        return { id, written, fault: error ?? message('programs.notation.noExercise', { name }) };
      return {
        id,
        written,
        name: exercise.name,
        item: { ...prescribe(id, exercise, typed), group: group && `${pasteId}-${group}`, notes },
      };
    },
  );
  const added = lines.flatMap(({ item }) => item ?? []);
  const { mutate, error } = useMutation({
    mutationFn: () => changeItems((items) => [...items, ...added]),
    onSuccess() {
      setPasted('');
      onClose();
    },
  });

  return (
    <Dialog
      title={t('programs.paste.title')}
      large
      onClose={onClose}
      actions={
        <Button
          label={t('programs.paste.add', { count: added.length })}
          kind="primary"
          grow
          disabled={added.length === 0}
          onPress={mutate}
        />
      }
    >
      <TextField
        label={t('programs.paste.field')}
        hint={t('programs.paste.hint')}
        multiline
        autoFocus
        value={pasted}
        error={tooLong}
        style={{ maxHeight: 220 }}
        onChangeText={setPasted}
      />
      {lines.length > 0 && (
        <Stack role="list">
          {lines.map((line) => (
            <PreviewRow key={line.id} line={line} />
          ))}
        </Stack>
      )}
      {lines.length > added.length && (
        <Banner
          tone="gold"
          text={t('programs.paste.left', { count: lines.length - added.length })}
        />
      )}
      <ErrorBanner error={error} />
    </Dialog>
  );
}
