import type { WorkoutLog } from '@coached/domain/workouts/log';
import { sortBy } from 'es-toolkit';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { facts } from '../strings/facts.ts';
import { useShelf } from '../sync/use-rows.ts';
import { Card } from '../ui/card.tsx';
import { IconTile } from '../ui/icon.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { Text } from '../ui/text.tsx';
import { Medal } from './medal.tsx';
import { useAchievements } from './use-achievements.ts';
import { useBestWords } from './use-best-words.ts';

/** The badges and new bests that one workout brought. */
export function LogAchievements({ log }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const words = useBestWords();
  useShelf(usePerson().scope, 'personalBests', log.date, log.date);
  const achievements = useAchievements();
  const badges = achievements.badges.filter(({ earnedBy }) => earnedBy === log.id);
  const bests = sortBy(achievements.bests, ['id']).flatMap((best) => {
    const exercise = log.exercises.find(({ exerciseId }) => exerciseId === best.exerciseId);
    return best.workoutLogId === log.id && exercise ? { ...best, exercise } : [];
  });
  return (
    <>
      {badges.length > 0 && (
        <Card flush title={t('achievements.newBadges', { count: badges.length })}>
          {badges.map((badge) => (
            <ListRow
              key={badge.id}
              leading={<Medal milestone={badge} earned />}
              title={t(`achievements.badgeNames.${badge.type}`, { threshold: badge.threshold })}
            />
          ))}
        </Card>
      )}
      {bests.length > 0 && (
        <Card flush title={t('achievements.newBests', { count: bests.length })}>
          {bests.map(({ id, kind, value, previousValue, exercise }) => (
            <ListRow
              key={id}
              leading={<IconTile glyph={Trophy} tone="gold" size={36} />}
              title={exercise.name}
              detail={facts(
                words.kind(kind, exercise),
                t('achievements.was', { value: words.value(kind, previousValue) }),
              )}
              trailing={
                <Text variant="strong" color="gold">
                  {words.value(kind, value)}
                </Text>
              }
            />
          ))}
        </Card>
      )}
    </>
  );
}
