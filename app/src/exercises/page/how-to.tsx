import type { Exercise } from '@coached/domain/exercises/exercise';
import { compact } from 'es-toolkit';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { Card } from '../../ui/card.tsx';
import { Empty } from '../../ui/empty.tsx';
import { Section } from '../../ui/screen.tsx';
import { Steps } from '../../ui/steps.tsx';
import { Text } from '../../ui/text.tsx';
import { ExerciseRows } from '../exercise-rows.tsx';
import { ExerciseVideo } from '../exercise-video.tsx';
import { useExercises } from '../use-exercises.ts';

export function HowTo({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { scope, clientId } = usePerson();
  const all = useExercises(scope);
  const { name, videoKey, setup, cues, mistake } = exercise;
  const steps = compact([setup, ...cues]);
  return (
    <Section>
      {videoKey !== null && (
        <Card flush>
          <ExerciseVideo name={name} videoKey={videoKey} />
        </Card>
      )}
      {steps.length === 0 ? (
        <Empty icon={BookOpen} tone="neutral" title={t('workouts.exercise.noCues')} />
      ) : (
        <Card title={t('workouts.exercise.cues')} gap={8}>
          <Steps steps={steps} />
        </Card>
      )}
      {mistake !== '' && (
        <Card title={t('workouts.exercise.mistake')} gap={8}>
          <Text>{mistake}</Text>
        </Card>
      )}
      {(['easierIds', 'harderIds'] as const).map((field) => (
        <ExerciseRows
          key={field}
          title={t(`workouts.exercise.${field}`)}
          exercises={exercise[field].flatMap((id) => all.get(id) ?? [])}
          onPress={({ id }) => go.to('Exercise', { exerciseId: id, clientId, section: 'howTo' })}
        />
      ))}
    </Section>
  );
}
