import type { ImportPreview } from '@coached/domain/transfer/preview';
import { ROSTER_FIELDS, type RosterColumns } from '@coached/domain/transfer/questions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card.tsx';
import { Field } from '../../ui/field.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Select } from '../../ui/select.tsx';
import { Caption } from '../../ui/text.tsx';
import { FoldedRows } from './folded-rows.tsx';

type Props = NonNullable<ImportPreview['roster']> & { onChange: (columns: RosterColumns) => void };

export function RosterCards({ headings, columns, clients, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const options = [
    ...headings.map((title, value) => ({
      value,
      label: t('transfer.roster.column', { number: value + 1, heading: title }),
    })),
    { value: null, label: t('transfer.roster.noColumn') },
  ];
  return (
    <>
      <Card title={t('transfer.roster.columns')}>
        {ROSTER_FIELDS.map((part) => (
          <Field key={part} label={t(`transfer.roster.fields.${part}`)}>
            <Select
              label={t(`transfer.roster.fields.${part}`)}
              options={options}
              value={columns[part]}
              onChange={(index) => onChange({ ...columns, [part]: index })}
            />
          </Field>
        ))}
        <Caption>{t('transfer.roster.hint')}</Caption>
      </Card>
      {clients.length > 0 && (
        <Card flush title={t('transfer.roster.pending', { count: clients.length })}>
          <FoldedRows items={clients}>
            {(client, index) => <ListRow key={index} title={client.name} detail={client.email} />}
          </FoldedRows>
        </Card>
      )}
    </>
  );
}
