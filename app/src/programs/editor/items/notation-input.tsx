import { MAX_LINE_LENGTH } from '@coached/domain/programs/notation/lines';
import { readPrescription } from '@coached/domain/programs/notation/read';
import { retyped, writePrescription } from '@coached/domain/programs/notation/write';
import type { Prescription } from '@coached/domain/programs/prescription';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineInput } from '../../../ui/inline-input.tsx';
import type { InputProps } from '../../../ui/input.tsx';
import { useAmounts } from '../../../units/use-amounts.ts';

interface Props extends Pick<InputProps, 'style'> {
  item: Prescription;
  name: string;
  changeItem: (change: (item: Prescription) => Prescription) => Promise<void>;
}

export function NotationInput({ item, name, changeItem, style }: Props): ReactNode {
  const { t } = useTranslation();
  const { system } = useAmounts();
  return (
    <InlineInput
      label={t('programs.editor.prescriptionOf', { name })}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_LINE_LENGTH}
      style={style}
      value={writePrescription(item, system)}
      faultOf={(written) => readPrescription(written, system).error}
      onSave={(written) =>
        changeItem((current) =>
          retyped(current, readPrescription(written, system).typed ?? {}, system),
        )
      }
    />
  );
}
