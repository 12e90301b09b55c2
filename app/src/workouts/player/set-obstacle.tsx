import { vouchFor } from '@coached/domain/workouts/running/checks';
import type { SetLine } from '@coached/domain/workouts/running/lines';
import { toggleSet } from '@coached/domain/workouts/running/tick';
import { SET_QUANTITIES } from '@coached/domain/workouts/set';
import { type ComponentRef, type ReactNode, use, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../ui/banner.tsx';
import { FieldError } from '../../ui/field.tsx';
import { useAmounts } from '../../units/use-amounts.ts';
import { useSetStyles } from './set-styles.ts';
import { RevealContext } from './use-reveal.ts';
import { useChange } from './use-workout.ts';

interface Props {
  set: SetLine['set'];
  obstacle: NonNullable<SetLine['obstacle']>;
}

/** Says why a set cannot be logged, or asks whether an unlikely value is meant. */
export function SetObstacle({ set, obstacle: { kind, field, error, most } }: Props): ReactNode {
  const { t } = useTranslation();
  const change = useChange();
  const amounts = useAmounts();
  const view = useRef<ComponentRef<typeof View>>(null);
  const reveal = use(RevealContext);
  const amount = (value = 0): string => amounts.full(value, SET_QUANTITIES[field].dimension);

  function vouch(): void {
    change((workout, now) => {
      const vouched = vouchFor(workout, set.id, field);
      return set.doneAt ? vouched : toggleSet(vouched, set.id, now);
    });
  }

  return (
    <View ref={view} style={useSetStyles().under} onLayout={() => reveal(view.current)}>
      {kind === 'doubted' ? (
        <Banner
          tone="gold"
          text={t('workouts.player.doubt', {
            value: amount(set.values[field]),
            most: amount(most),
          })}
          action={{ label: t('workouts.player.vouch'), onPress: vouch }}
        />
      ) : (
        <FieldError error={error} />
      )}
    </View>
  );
}
