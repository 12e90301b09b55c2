import { highestStreak } from '@coached/domain/habits/standing';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../navigation/use-go.ts';
import { Touchable } from '../ui/elements';
import { Icon } from '../ui/icon.tsx';
import { Row } from '../ui/layout.tsx';
import { Pill } from '../ui/pill.tsx';
import { Text } from '../ui/text.tsx';
import { TARGET } from '../ui/theme.ts';
import { useHabits } from './use-habits.ts';

export function StreakCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const color = count > 0 ? 'gold' : 'muted';
  return (
    <Row gap={2} accessible role="img" aria-label={t('habits.streak', { count })}>
      <Icon glyph={Flame} color={color} size={16} />
      <Text variant="tag" color={color} figures>
        {count}
      </Text>
    </Row>
  );
}

/** The highest of the current streaks. It leads to the habits. */
export function StreakPill(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const habits = useHabits();
  const count = highestStreak(habits);
  const value = t('habits.streakDays', { count });
  if (habits.length === 0) return null;
  return (
    <Touchable
      role="button"
      aria-label={t('app.labelled', { label: t('habits.currentStreak'), value })}
      style={{ minHeight: TARGET, justifyContent: 'center' }}
      onPress={() => go.to('Habits')}
    >
      <Pill icon={Flame} tone={count > 0 ? 'gold' : 'neutral'} label={value} />
    </Touchable>
  );
}
