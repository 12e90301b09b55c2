import {
  type Badge,
  BEST_MILESTONES,
  type Milestone,
  STREAK_MILESTONES,
} from '@coached/domain/achievements/badge';
import { highestStreak } from '@coached/domain/habits/standing';
import { dayIn } from '@coached/domain/time/day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePerson } from '../accounts/person.tsx';
import { useHabits } from '../habits/use-habits.ts';
import { useDates } from '../time/use-dates.ts';
import { Card } from '../ui/card.tsx';
import { Row, Stack } from '../ui/layout.tsx';
import { ProgressBar } from '../ui/progress-bar.tsx';
import { Section } from '../ui/screen.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { Medal } from './medal.tsx';
import { useAchievements } from './use-achievements.ts';
import { useStreakBadges } from './use-streak-badges.ts';

const styles = StyleSheet.create({ badge: { flexGrow: 1, flexBasis: 120, alignItems: 'center' } });

interface LadderProps {
  title: string;
  milestones: readonly Milestone[];
  badges: readonly Badge[];
  /** How far the person now is towards the next. */
  reached: number;
}

function Ladder({ title, milestones, badges, reached }: LadderProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { timezone } = usePerson();
  const steps = milestones.map((milestone) => ({
    ...milestone,
    name: t(`achievements.badgeNames.${milestone.type}`, { threshold: milestone.threshold }),
    earnedAt: badges.find(({ id }) => id === milestone.id)?.earnedAt,
  }));
  const next = steps.find(({ earnedAt }) => !earnedAt);
  return (
    <Card title={title} gap={16}>
      <Row wrap top gap={16}>
        {steps.map((step) => (
          <Stack key={step.id} role="group" aria-label={step.name} gap={2} style={styles.badge}>
            <Medal milestone={step} earned={step.earnedAt !== undefined} size={88} />
            <Text variant="label" centered>
              {step.name}
            </Text>
            <Caption centered>
              {step.earnedAt
                ? t('achievements.earnedOn', {
                    date: dates.day(dayIn(timezone, step.earnedAt), 'withYear'),
                  })
                : t('achievements.toEarn')}
            </Caption>
          </Stack>
        ))}
      </Row>
      {next && (
        <Stack gap={8}>
          <Row>
            <Text variant="tag" grow>
              {t('achievements.next', { name: next.name })}
            </Text>
            <Caption figures>{t('app.outOf', { done: reached, total: next.threshold })}</Caption>
          </Row>
          <ProgressBar label={next.name} value={reached} max={next.threshold} color="gold" />
        </Stack>
      )}
    </Card>
  );
}

export function BadgesSection(): ReactNode {
  const { t } = useTranslation();
  const { badges, bestCount } = useAchievements();
  return (
    <Section>
      <Ladder
        title={t('achievements.ladders.bests')}
        milestones={BEST_MILESTONES}
        badges={badges}
        reached={bestCount}
      />
      <Ladder
        title={t('achievements.ladders.streaks')}
        milestones={STREAK_MILESTONES}
        badges={useStreakBadges()}
        reached={highestStreak(useHabits())}
      />
    </Section>
  );
}
