import { changeSettings, ownRack } from '@coached/client/workouts/settings';
import { keysOf } from '@coached/domain/contract/keys';
import { MAX_PAIRS, type Rack, RACK_QUANTITIES } from '@coached/domain/workouts/rack';
import { clamp } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useSelected } from '../../sync/use-client.ts';
import { IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { QuantityField } from '../../units/quantity-field.tsx';
import { useAmounts } from '../../units/use-amounts.ts';

export function RackCard(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const attempt = useAttempt();
  const amounts = useAmounts();
  const rack = useSelected(ownRack);

  function change(fields: (latest: Rack) => Partial<Rack>): void {
    attempt(
      changeSettings(client, () => ({ rack: { ...ownRack(client), ...fields(ownRack(client)) } })),
    );
  }

  function addPairs(weightKg: number, count: number): void {
    change(({ plates }) => ({
      plates: plates.map((plate) =>
        plate.weightKg === weightKg
          ? { weightKg, pairs: clamp(plate.pairs + count, 0, MAX_PAIRS) }
          : plate,
      ),
    }));
  }

  return (
    <Card title={t('workouts.settings.rack')}>
      <Caption>{t('workouts.settings.rackHint')}</Caption>
      {keysOf(RACK_QUANTITIES).map((field) => (
        <Row key={field}>
          <QuantityField
            label={t(`workouts.settings.${field}`, { unit: amounts.symbol('weight') })}
            quantity={RACK_QUANTITIES[field]}
            value={rack[field]}
            onChange={(value) => change(() => ({ [field]: value }))}
          />
        </Row>
      ))}
      <Stack gap={4}>
        {rack.plates.map(({ weightKg, pairs }) => {
          const weight = amounts.full(weightKg, 'weight');
          const color = pairs > 0 ? 'text' : 'muted';
          return (
            <Row key={weightKg}>
              <Text variant="label" color={color} figures grow>
                {weight}
              </Text>
              <Text color={color} figures>
                {t('workouts.settings.pairs', { count: pairs })}
              </Text>
              <IconButton
                label={t('workouts.settings.fewer', { weight })}
                kind="secondary"
                icon={Minus}
                disabled={pairs === 0}
                onPress={() => addPairs(weightKg, -1)}
              />
              <IconButton
                label={t('workouts.settings.more', { weight })}
                kind="secondary"
                icon={Plus}
                disabled={pairs === MAX_PAIRS}
                onPress={() => addPairs(weightKg, 1)}
              />
            </Row>
          );
        })}
      </Stack>
    </Card>
  );
}
