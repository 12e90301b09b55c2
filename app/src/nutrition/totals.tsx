import { type Macros, NUTRIENTS } from '@coached/domain/nutrition/macros';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../ui/layout.tsx';
import { ProgressBar } from '../ui/progress-bar.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { useAmounts } from '../units/use-amounts.ts';

const COLORS = { proteinG: 'accent', carbsG: 'blue', fatG: 'gold' } as const;

interface Props {
  total: Macros;
  targets: Macros | undefined;
  large?: boolean;
}

/** A day's energy and macros, against its targets where it has any. */
export function Totals({ total, targets, large }: Props): ReactNode {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const against = (of: Macros, field: keyof Macros): Record<string, number> => ({
    amount: Math.round(total[field]),
    target: Math.round(of[field]),
  });
  return (
    <Stack role="group" aria-label={t('nutrition.diary.totals')} gap={8}>
      <Text variant={large ? 'heading' : 'label'} figures>
        {targets
          ? t('nutrition.kcalOf', against(targets, 'kcal'))
          : amounts.full(total.kcal, 'energy', 0)}
      </Text>
      <Row top>
        {NUTRIENTS.map((field) => (
          <Stack key={field} gap={2} grow>
            {targets && (
              <ProgressBar
                label={t(`nutrition.macros.${field}`)}
                value={Math.round(Math.min(total[field], targets[field]))}
                max={targets[field]}
                color={COLORS[field]}
              />
            )}
            <Caption>{t(`nutrition.macros.${field}`)}</Caption>
            <Text variant="tag" figures>
              {targets
                ? t('nutrition.gramsOf', against(targets, field))
                : amounts.full(total[field], 'grams', 0)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}
