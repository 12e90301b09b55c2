import { EQUIPMENT, MUSCLES } from '@coached/domain/exercises/exercise';
import { type ExerciseFilter, matchesFilter } from '@coached/domain/exercises/filter';
import { LIBRARY } from '@coached/domain/sync/scope';
import { partition } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../navigation/use-go.ts';
import { useOptions } from '../strings/use-say.ts';
import { Awaited } from '../sync/awaited.tsx';
import { Filter, NoMatch } from '../ui/filters.tsx';
import { Grid } from '../ui/grid.tsx';
import { Row } from '../ui/layout.tsx';
import { SearchField } from '../ui/search-field.tsx';
import { useIsWide } from '../ui/theme.ts';
import { Tile } from '../ui/tile.tsx';
import { useFound } from '../ui/use-found.ts';
import { ExerciseThumbnail } from './exercise-thumbnail.tsx';
import { useExerciseFacts } from './use-exercise-facts.ts';
import { searchAmong, useExercises } from './use-exercises.ts';
import { useExerciseScope } from './use-own-exercises.ts';

/** The library's exercises and the viewer's own, as pictures. */
export function ExerciseBrowser(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const factsOf = useExerciseFacts();
  const exercises = useExercises(useExerciseScope());
  const search = searchAmong(exercises);
  const [filter, setFilter] = useState<ExerciseFilter & { query?: string }>({});
  const { query = '' } = filter;
  const found = search(query).filter((exercise) => matchesFilter(exercise, filter));
  const library = useExercises(LIBRARY);
  const [bundled, yours] = partition(found, ({ id }) => library.has(id));
  useFound(query, found.length);

  return (
    <Grid
      columns={useIsWide() ? 4 : 2}
      sections={[
        { title: t('programs.yours'), items: yours },
        { title: t('exercises.count', { count: bundled.length }), items: bundled },
      ]}
      renderItem={(exercise) => (
        <Tile
          picture={<ExerciseThumbnail exercise={exercise} fill />}
          title={exercise.name}
          details={[factsOf(exercise)]}
          onPress={() => go.to('Exercise', { exerciseId: exercise.id, section: 'howTo' })}
        />
      )}
      header={
        <>
          <SearchField
            label={t('exercises.search')}
            value={query}
            onChangeText={(next) => setFilter({ ...filter, query: next })}
          />
          <Row wrap>
            <Filter
              label={t('exercises.muscle')}
              any={t('exercises.anyMuscle')}
              options={useOptions(MUSCLES, (each) => `exercises.muscles.${each}`)}
              value={filter.muscle}
              onChange={(muscle) => setFilter({ ...filter, muscle })}
            />
            <Filter
              label={t('programs.equipment')}
              any={t('programs.anyEquipment')}
              options={useOptions(EQUIPMENT, (each) => `exercises.equipment.${each}`)}
              value={filter.equipment}
              onChange={(equipment) => setFilter({ ...filter, equipment })}
            />
          </Row>
        </>
      }
      empty={
        exercises.size === 0 ? (
          <Awaited />
        ) : (
          <NoMatch title={t('exercises.noneFiltered')} onClear={() => setFilter({})} />
        )
      }
    />
  );
}
