import { saveMeasurement } from '@coached/client/progress/progress';
import { changedValues, measurementForm } from '@coached/domain/progress/form';
import {
  BODY_FIELDS,
  BODY_QUANTITIES,
  isManual,
  type Measurement,
} from '@coached/domain/progress/measurement';
import { mapValues } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePerson } from '../../accounts/person.tsx';
import { useClient } from '../../sync/use-client.ts';
import { useDeleteRow } from '../../sync/use-command.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Box } from '../../ui/elements';
import { FormPicker, FormText, useSchemaForm } from '../../ui/form.tsx';
import { Row } from '../../ui/layout.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';
import { keypadFor } from '../../units/keypad.ts';
import { useAmounts } from '../../units/use-amounts.ts';

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: '40%' } });

interface Props {
  entry?: Measurement;
  onClose: () => void;
}

function DeleteButton({ entry, onClose }: Required<Props>): ReactNode {
  const { t } = useTranslation();
  const deleteEntry = useDeleteRow(usePerson().scope, 'measurements');
  function remove(): void {
    onClose();
    deleteEntry(entry, t('progress.entry'));
  }
  return <Button label={t('app.delete')} kind="danger" icon={Trash} onPress={remove} />;
}

export function EntryDialog({ entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { system, bare, symbol } = useAmounts();
  const { today } = usePerson();
  const shown = {
    date: entry?.date ?? today,
    ...mapValues(BODY_QUANTITIES, ({ dimension }, field) =>
      bare(entry?.[field] ?? undefined, dimension),
    ),
  };
  const form = useSchemaForm(measurementForm(system, today), shown);
  return (
    <SaveDialog
      title={t(entry ? 'progress.correctEntry' : 'progress.newEntry')}
      form={form}
      onSave={(typed) =>
        saveMeasurement(client, typed.date, changedValues(shown, typed, system), entry)
      }
      onClose={onClose}
    >
      <Row wrap top gap={12}>
        {entry && !isManual(entry) ? (
          <Banner text={t('progress.deviceEntry')} />
        ) : (
          <Box style={styles.half}>
            <FormPicker
              control={form.control}
              name="date"
              mode="date"
              label={t('progress.date')}
              max={today}
            />
          </Box>
        )}
        {BODY_FIELDS.map((field) => {
          const { dimension } = BODY_QUANTITIES[field];
          const label = t('progress.inUnit', {
            label: t(`progress.fields.${field}`),
            unit: symbol(dimension),
          });
          return (
            <Box key={field} style={styles.half}>
              <FormText
                {...keypadFor(dimension)}
                control={form.control}
                name={field}
                label={label}
              />
            </Box>
          );
        })}
      </Row>
      {entry && <DeleteButton entry={entry} onClose={onClose} />}
    </SaveDialog>
  );
}

export function AddEntryButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label={t('progress.add')} kind="primary" icon={Plus} onPress={() => setOpen(true)} />
      {isOpen && <EntryDialog onClose={() => setOpen(false)} />}
    </>
  );
}
