import { type Goal, GOALS, type Level, LEVELS } from '@coached/domain/accounts/profile';
import { accountScope, LIBRARY } from '@coached/domain/sync/scope';
import { sortBy } from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../navigation/use-go.ts';
import { useOptions } from '../strings/use-say.ts';
import { useClient } from '../sync/use-client.ts';
import { useRows } from '../sync/use-rows.ts';
import { Button } from '../ui/button.tsx';
import { Empty } from '../ui/empty.tsx';
import { Row } from '../ui/layout.tsx';
import { List } from '../ui/list.tsx';
import { Select } from '../ui/select.tsx';
import { ProgramRow } from './program-row.tsx';

interface Props {
  currentId?: string;
  /** Left out, a program opens. */
  onPick?: (programId: string) => void;
}

/** The viewer's own programs, then the library's, filtered by level and goal. */
export function ProgramList({ currentId, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const own = useRows(accountScope(useClient().userId), 'programs');
  const bundled = useRows(LIBRARY, 'programs');
  const [{ level, goal }, setFilter] = useState<{ level?: Level; goal?: Goal }>({});
  const levels = [
    { value: undefined, label: t('programs.anyLevel') },
    ...useOptions(LEVELS, (each) => `accounts.levels.${each}`),
  ];
  const goals = [
    { value: undefined, label: t('programs.anyGoal') },
    ...useOptions(GOALS, (each) => `accounts.goals.${each}`),
  ];
  const programs = [...sortBy(own, ['title']), ...sortBy(bundled, ['title'])].filter(
    (program) => (!level || program.level === level) && (!goal || program.goal === goal),
  );
  return (
    <>
      <Row wrap>
        <Select
          label={t('programs.level')}
          options={levels}
          value={level}
          onChange={(next) => setFilter({ level: next, goal })}
        />
        <Select
          label={t('accounts.goal')}
          options={goals}
          value={goal}
          onChange={(next) => setFilter({ level, goal: next })}
        />
      </Row>
      <List
        items={programs}
        renderItem={(program) => (
          <ProgramRow
            program={program}
            isOwn={own.includes(program)}
            current={program.id === currentId}
            onPress={() =>
              onPick ? onPick(program.id) : go.to('Program', { programId: program.id })
            }
          />
        )}
        empty={
          <Empty icon={SearchX} tone="neutral" title={t('programs.noMatch')}>
            <Button label={t('programs.clearFilters')} onPress={() => setFilter({})} />
          </Empty>
        }
      />
    </>
  );
}
