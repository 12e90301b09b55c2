import type { Exercise } from '@coached/domain/exercises/exercise';
import { createExerciseSearch } from '@coached/domain/exercises/search';
import { LIBRARY } from '@coached/domain/sync/scope';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { facts } from '../strings/facts.ts';
import { useRows } from '../sync/use-rows.ts';
import { Card } from '../ui/card.tsx';
import { Icon } from '../ui/icon.tsx';
import { Stack } from '../ui/layout.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { SearchField } from '../ui/search-field.tsx';
import { Caption } from '../ui/text.tsx';
import { ExerciseThumbnail } from './exercise-thumbnail.tsx';

const SHOWN_MATCHES = 5;

/** Finds an exercise as its name is typed. Enter takes the first match. */
export function ExercisePicker({ onPick }: { onPick: (exercise: Exercise) => void }): ReactNode {
  const { t } = useTranslation();
  const exercises = useRows(LIBRARY, 'exercises');
  const search = useMemo(() => createExerciseSearch(exercises), [exercises]);
  const [query, setQuery] = useState('');
  const matches = query.trim() === '' ? [] : search(query).slice(0, SHOWN_MATCHES);

  function pick(exercise: Exercise | undefined): void {
    if (!exercise) return;
    setQuery('');
    onPick(exercise);
  }

  return (
    <Stack gap={8}>
      <SearchField
        label={t('exercises.add')}
        value={query}
        onChangeText={setQuery}
        blurOnSubmit={false}
        onSubmitEditing={() => pick(matches[0])}
      />
      {matches.length === 0 ? (
        <Caption>{t(query.trim() === '' ? 'exercises.searchHint' : 'exercises.noMatch')}</Caption>
      ) : (
        <Card flush>
          {matches.map((exercise) => (
            <ListRow
              key={exercise.id}
              leading={<ExerciseThumbnail exercise={exercise} />}
              title={exercise.name}
              detail={facts(
                t(`exercises.equipment.${exercise.equipment}`),
                ...exercise.muscleGroups.map((muscle) => t(`exercises.muscles.${muscle}`)),
              )}
              trailing={<Icon glyph={Plus} color="accent" />}
              onPress={() => pick(exercise)}
            />
          ))}
        </Card>
      )}
    </Stack>
  );
}
