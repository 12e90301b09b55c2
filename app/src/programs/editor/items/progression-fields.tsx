import { type Prescription, PROGRESSION_QUANTITIES } from '@coached/domain/programs/prescription';
import { toStored } from '@coached/domain/units/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptions } from '../../../strings/use-say.ts';
import { ChoiceField } from '../../../ui/chips.tsx';
import { Row } from '../../../ui/layout.tsx';
import { QuantityField } from '../../../units/quantity-field.tsx';
import { useAmounts } from '../../../units/use-amounts.ts';

type Progression = Prescription['progression'];

const FIRST_STEP_KG = { metric: 2.5, imperial: toStored(5, 'lb') };

export function ProgressionFields({
  value,
  onChange,
}: {
  value: Progression;
  onChange: (progression: Progression) => void;
}): ReactNode {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const backOff = value?.backOff;
  return (
    <>
      <ChoiceField<'none' | NonNullable<Progression>['rule']>
        label={t('programs.item.progression')}
        options={useOptions(['none', 'load', 'reps'], (rule) => `programs.item.rules.${rule}`)}
        value={value?.rule ?? 'none'}
        onChange={(rule) =>
          onChange(
            rule === 'none' ? undefined : { stepKg: FIRST_STEP_KG[amounts.system], ...value, rule },
          )
        }
      />
      {value && (
        <Row top>
          <QuantityField
            label={t('programs.item.step', { unit: amounts.symbol('weight') })}
            quantity={PROGRESSION_QUANTITIES.stepKg}
            value={value.stepKg}
            onChange={(stepKg) => stepKg && onChange({ ...value, stepKg })}
          />
          <QuantityField
            label={t('programs.item.afterMisses')}
            quantity={PROGRESSION_QUANTITIES.afterMisses}
            optional
            value={backOff?.afterMisses}
            onChange={(afterMisses) =>
              onChange({
                ...value,
                backOff: afterMisses ? { percent: 10, ...backOff, afterMisses } : undefined,
              })
            }
          />
          {backOff && (
            <QuantityField
              label={t('programs.item.percent')}
              quantity={PROGRESSION_QUANTITIES.percent}
              value={backOff.percent}
              onChange={(percent) =>
                percent && onChange({ ...value, backOff: { ...backOff, percent } })
              }
            />
          )}
        </Row>
      )}
    </>
  );
}
