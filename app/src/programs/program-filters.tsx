import { GOALS, LEVELS } from '@coached/domain/accounts/profile';
import type { ProgramFilter } from '@coached/domain/programs/finding';
import { PROGRAM_EQUIPMENT } from '@coached/domain/programs/program';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptions } from '../strings/use-say.ts';
import { Filter } from '../ui/filters.tsx';
import { Row } from '../ui/layout.tsx';
import { SearchField } from '../ui/search-field.tsx';

const DAYS_PER_WEEK = [2, 3, 4, 5, 6];

interface Props {
  filter: ProgramFilter;
  onChange: (filter: ProgramFilter) => void;
}

export function ProgramFilters({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SearchField
        label={t('programs.search')}
        value={filter.query ?? ''}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <Row wrap>
        <Filter
          label={t('programs.level')}
          any={t('programs.anyLevel')}
          options={useOptions(LEVELS, (each) => `accounts.levels.${each}`)}
          value={filter.level}
          onChange={(level) => onChange({ ...filter, level })}
        />
        <Filter
          label={t('accounts.goal')}
          any={t('programs.anyGoal')}
          options={useOptions(GOALS, (each) => `accounts.goals.${each}`)}
          value={filter.goal}
          onChange={(goal) => onChange({ ...filter, goal })}
        />
        <Filter
          label={t('programs.equipment')}
          any={t('programs.anyEquipment')}
          options={useOptions(PROGRAM_EQUIPMENT, (each) => `programs.equipments.${each}`)}
          value={filter.equipment}
          onChange={(equipment) => onChange({ ...filter, equipment })}
        />
        <Filter
          label={t('programs.days')}
          any={t('programs.anyDays')}
          options={DAYS_PER_WEEK.map((count) => ({
            value: count,
            label: t('programs.daysAWeek', { count }),
          }))}
          value={filter.daysPerWeek}
          onChange={(daysPerWeek) => onChange({ ...filter, daysPerWeek })}
        />
      </Row>
    </>
  );
}
