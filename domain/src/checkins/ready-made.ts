import type { TFunction } from 'i18next';
import type { CheckInForm, QuestionSketch } from './form.ts';

export const READY_MADE_FORMS = ['intake', 'weekly'] as const;

export type FormSketch = Omit<CheckInForm, 'id'> & { questions: QuestionSketch[] };

function intake(t: TFunction): FormSketch {
  const words = t('checkIns.intake', { returnObjects: true });
  return {
    title: words.title,
    everyWeeks: 0,
    questions: [
      { kind: 'text', label: words.goal },
      { kind: 'choice', ...words.experience },
      { kind: 'choice', ...words.days },
      { kind: 'choice', ...words.place },
      { kind: 'text', label: words.health },
      { kind: 'text', label: words.food },
      { kind: 'scale', ...words.confidence },
      {
        kind: 'measurements',
        label: words.measurements,
        bodyFields: ['weightKg', 'waistCm', 'hipCm', 'chestCm'],
      },
      { kind: 'photos', label: words.photos },
    ],
  };
}

function weekly(t: TFunction): FormSketch {
  const words = t('checkIns.weekly', { returnObjects: true });
  return {
    title: words.title,
    everyWeeks: 1,
    questions: [
      { kind: 'scale', ...words.energy },
      { kind: 'scale', ...words.sleep },
      { kind: 'scale', ...words.recovery },
      { kind: 'choice', ...words.meals },
      { kind: 'text', label: words.win },
      { kind: 'text', label: words.trouble },
      { kind: 'measurements', label: words.measurements, bodyFields: ['weightKg', 'waistCm'] },
      { kind: 'photos', label: words.photos },
    ],
  };
}

/** The forms that a coach can start from, in the coach's language. */
export function readyMadeForm(name: (typeof READY_MADE_FORMS)[number], t: TFunction): FormSketch {
  return { intake, weekly }[name](t);
}
