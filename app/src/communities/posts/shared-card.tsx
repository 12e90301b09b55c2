import { MILESTONES } from '@coached/domain/achievements/badge';
import type { Shared } from '@coached/domain/communities/post';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Medal } from '../../achievements/medal.tsx';
import { useBestWords } from '../../achievements/use-best-words.ts';
import { facts } from '../../strings/facts.ts';
import { Card } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useAmounts } from '../../units/use-amounts.ts';

export function SharedCard({
  shared: { workout, best, badgeId },
  ...props
}: { shared: Shared } & Pick<ComponentProps<typeof ListRow>, 'onPress' | 'trailing'>): ReactNode {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const words = useBestWords();
  const milestone = MILESTONES.find(({ id }) => id === badgeId);
  return (
    <Card flush>
      {workout && (
        <ListRow
          {...props}
          leading={<IconTile glyph={Dumbbell} tone="accent" />}
          title={workout.title}
          detail={facts(
            amounts.minutes(workout.seconds),
            t('communities.share.sets', { count: workout.sets }),
            workout.volumeKg > 0 && amounts.full(workout.volumeKg, 'weight', 0),
          )}
        />
      )}
      {best && (
        <ListRow
          {...props}
          leading={<IconTile glyph={Trophy} tone="gold" />}
          title={best.name}
          detail={t('app.labelled', {
            label: words.kind(best.kind, best),
            value: words.value(best.kind, best.value),
          })}
        />
      )}
      {milestone && (
        <ListRow
          {...props}
          leading={<Medal milestone={milestone} earned size={44} />}
          title={t(`achievements.badgeNames.${milestone.type}`, { threshold: milestone.threshold })}
          detail={t('communities.share.badge')}
        />
      )}
    </Card>
  );
}
