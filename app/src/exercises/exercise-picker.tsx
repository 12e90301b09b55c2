import type { Exercise } from '@coached/domain/exercises/exercise';
import { LIBRARY, type Scope } from '@coached/domain/sync/scope';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button.tsx';
import { Icon } from '../ui/icon.tsx';
import { Stack } from '../ui/layout.tsx';
import { SearchField } from '../ui/search-field.tsx';
import { Caption } from '../ui/text.tsx';
import { useFound } from '../ui/use-found.ts';
import { type ExerciseGroup, ExerciseRows } from './exercise-rows.tsx';
import { searchAmong, useExercises } from './use-exercises.ts';

interface Props {
  /** Whose exercises are offered beside the library's. */
  scope?: Scope;
  label?: string;
  autoFocus?: boolean;
  mostMatches?: number;
  /** Shown until something is typed. */
  suggestions?: readonly ExerciseGroup[];
  onPick: (exercise: Exercise) => void;
  /** Offers to make an exercise, named as typed. */
  onCreate?: (name: string) => void;
}

/** Finds an exercise as its name is typed. Enter takes the first match. */
export function ExercisePicker({
  scope = LIBRARY,
  label,
  autoFocus,
  mostMatches = 5,
  suggestions = [],
  onPick,
  onCreate,
}: Props): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises(scope);
  const search = searchAmong(exercises);
  const [query, setQuery] = useState('');
  const isBlank = query.trim() === '';
  const matches = isBlank ? [] : search(query).slice(0, mostMatches);
  const groups: readonly ExerciseGroup[] = isBlank ? suggestions : [{ exercises: matches }];
  useFound(query, matches.length);

  function pick(exercise: Exercise | undefined): void {
    if (!exercise) return;
    setQuery('');
    onPick(exercise);
  }

  return (
    <Stack gap={8}>
      <SearchField
        label={label ?? t('exercises.add')}
        value={query}
        autoFocus={autoFocus}
        onChangeText={setQuery}
        blurOnSubmit={false}
        onSubmitEditing={() => pick(matches[0])}
      />
      {matches.length === 0 && (
        <Caption>{t(isBlank ? 'exercises.searchHint' : 'exercises.noMatch')}</Caption>
      )}
      {groups.map((group) => (
        <ExerciseRows
          key={group.title ?? ''}
          {...group}
          trailing={<Icon glyph={Plus} color="accent" />}
          onPress={pick}
        />
      ))}
      {onCreate && (
        <Button
          label={t('workouts.ownExercise.create')}
          kind="plain"
          onPress={() => onCreate(query.trim())}
        />
      )}
    </Stack>
  );
}
