import type { Program } from '@coached/domain/programs/program';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { facts } from '../strings/facts.ts';
import { Card } from '../ui/card.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { Tile } from '../ui/tile.tsx';
import { ProgramCover } from './program-cover.tsx';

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
  onPress: () => void;
}

export function ProgramRow({ program, ...props }: Props & { current: boolean }): ReactNode {
  return (
    <Card flush>
      <ListRow
        {...props}
        leading={<ProgramCover program={program} size="thumbnail" />}
        title={program.title}
        detail={useProgramFacts()(program)}
      />
    </Card>
  );
}

export function ProgramTile({ program, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { title, level, equipment, weeks, outline } = program;
  return (
    <Tile
      picture={<ProgramCover program={program} size="tile" />}
      title={title}
      details={[
        facts(t(`accounts.levels.${level}`), t('programs.weeks', { count: weeks })),
        t(`programs.equipments.${equipment}`),
        ...(outline
          ? [t('programs.daysOfMinutes', { days: outline.daysPerWeek, minutes: outline.minutes })]
          : []),
        ...(outline?.followAlong ? [t('programs.guided')] : []),
      ]}
      onPress={onPress}
    />
  );
}
