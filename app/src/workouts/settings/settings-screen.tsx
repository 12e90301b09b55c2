import { changeSettings, ownSettings } from '@coached/client/workouts/settings';
import { EQUIPMENT } from '@coached/domain/exercises/exercise';
import type { TrainingSettings } from '@coached/domain/workouts/settings';
import { difference, without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useOptions } from '../../strings/use-say.ts';
import { useClient, useSelected } from '../../sync/use-client.ts';
import { Card } from '../../ui/card.tsx';
import { ChooseMany } from '../../ui/chips.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { Caption } from '../../ui/text.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { RackCard } from './rack-card.tsx';

const KIT = without(EQUIPMENT, 'bodyweight', 'other');

export function WorkoutSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const attempt = useAttempt();
  const { logsRpe, speaks, missingEquipment } = useSelected(ownSettings);
  const options = useOptions(KIT, (each) => `exercises.equipment.${each}`);
  const change = (fields: Partial<TrainingSettings>): void =>
    attempt(changeSettings(client, () => fields));
  return (
    <DetailScreen title={t('workouts.settings.title')} width="form">
      <Card>
        <SwitchRow
          label={t('workouts.settings.logsRpe')}
          hint={t('workouts.terms.rpe.text')}
          value={logsRpe}
          onChange={(on) => change({ logsRpe: on })}
        />
        <SwitchRow
          label={t('workouts.settings.speaks')}
          hint={t('workouts.settings.speaksHint')}
          value={speaks}
          onChange={(on) => change({ speaks: on })}
        />
      </Card>
      <Card title={t('workouts.settings.equipment')}>
        <ChooseMany
          label={t('workouts.settings.equipment')}
          options={options}
          value={difference(KIT, missingEquipment)}
          onChange={(atHand) => change({ missingEquipment: difference(KIT, atHand) })}
        />
        <Caption>{t('workouts.settings.equipmentHint')}</Caption>
      </Card>
      <RackCard />
    </DetailScreen>
  );
}
