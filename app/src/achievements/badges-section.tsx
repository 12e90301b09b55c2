import { BEST_MILESTONES } from '@coached/domain/achievements/badge';
import { dayIn } from '@coached/domain/time/day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useDates } from '../time/use-dates.ts';
import { Card } from '../ui/card.tsx';
import { Row, Stack } from '../ui/layout.tsx';
import { ProgressBar } from '../ui/progress-bar.tsx';
import { Section } from '../ui/screen.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { Medal } from './medal.tsx';
import { useAchievements } from './use-achievements.ts';

export function BadgesSection(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { timezone } = usePerson();
  const { badges, bestCount } = useAchievements();
  return (
    <Section>
      {BEST_MILESTONES.map((milestone) => {
        const { id, type, threshold } = milestone;
        const badge = badges.find((each) => each.id === id);
        const name = t(`achievements.badgeNames.${type}`, { threshold });
        return (
          <Card key={id} role="group" aria-label={name}>
            <Row gap={16}>
              <Medal milestone={milestone} earned={badge !== undefined} />
              <Stack gap={4} grow>
                <Text variant="strong">{name}</Text>
                {badge ? (
                  <Caption>
                    {t('achievements.earnedOn', {
                      date: dates.day(dayIn(timezone, badge.earnedAt), 'withYear'),
                    })}
                  </Caption>
                ) : (
                  <>
                    <Caption>{t('app.outOf', { done: bestCount, total: threshold })}</Caption>
                    <ProgressBar label={name} value={bestCount} max={threshold} color="gold" />
                  </>
                )}
              </Stack>
            </Row>
          </Card>
        );
      })}
    </Section>
  );
}
