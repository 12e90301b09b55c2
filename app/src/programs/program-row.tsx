import type { Goal } from '@coached/domain/accounts/profile';
import type { Program } from '@coached/domain/programs/program';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { facts } from '../strings/facts.ts';
import { type Glyph, IconTile } from '../ui/icon.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { Pill } from '../ui/pill.tsx';

const GLYPHS: Record<Goal, Glyph> = {
  strength: Dumbbell,
  muscle: BicepsFlexed,
  fatLoss: Flame,
  endurance: Footprints,
  mobility: PersonStanding,
  general: HeartPulse,
};

export function useProgramFacts(): (program: Program) => string {
  const { t } = useTranslation();
  return ({ level, goal, weeks }) =>
    facts(
      t(`accounts.levels.${level}`),
      t(`accounts.goals.${goal}`),
      t('programs.weeks', { count: weeks }),
    );
}

interface Props {
  program: Program;
  isOwn: boolean;
  current: boolean;
  onPress: () => void;
}

export function ProgramRow({ program, isOwn, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...props}
      leading={<IconTile glyph={GLYPHS[program.goal]} tone="accent" size={52} />}
      title={program.title}
      detail={useProgramFacts()(program)}
      trailing={isOwn ? <Pill label={t('programs.yours')} /> : undefined}
    />
  );
}
