import { habitAnswers, type HabitAnswers, habitForm } from '@coached/domain/habits/form';
import {
  habitFromTemplate,
  type HabitTemplate,
  templateFields,
} from '@coached/domain/habits/template';
import { changedFields } from '@coached/domain/sync/change';
import { accountScope } from '@coached/domain/sync/scope';
import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useRef } from 'react';
import type { Control } from 'react-hook-form';
import { usePerson } from '../../accounts/person.tsx';
import { useClient } from '../../sync/use-client.ts';
import { useSchemaForm } from '../../ui/form.tsx';
import type { Undo } from '../../ui/undo.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';

const PAUSE_MS = 400;

/** A habit template's form, which saves whenever it pauses in a valid state, and shows other devices' edits. */
export function useTemplateForm(
  template: HabitTemplate,
  { remember }: Undo,
): Control<HabitAnswers> {
  const client = useClient();
  const attempt = useAttempt();
  const { today } = usePerson();
  const stored = useMemo(() => habitAnswers(habitFromTemplate(template, today)), [template, today]);
  const { control, subscribe, getValues, reset, trigger } = useSchemaForm(habitForm, stored);
  const saved = useRef(stored);
  const { id } = template;

  useEffect(() => {
    // Compared as stored, so that this device's own save does not respell what is being typed.
    const known = habitAnswers(habitFromTemplate({ id, ...templateFields(saved.current) }, today));
    const arrived = changedFields(known, stored);
    if (Object.keys(arrived).length === 0) return;
    const unsaved = changedFields(saved.current, getValues());
    saved.current = { ...saved.current, ...arrived };
    reset({ ...saved.current, ...unsaved }, { keepErrors: true });
  }, [getValues, id, reset, stored, today]);

  useEffect(() => {
    // Only what was changed here is sent, so another device's edit of another field stands.
    async function write(answers: HabitAnswers): Promise<boolean> {
      const fields = changedFields(templateFields(saved.current), templateFields(answers));
      if (Object.keys(fields).length === 0) return false;
      const before = saved.current;
      saved.current = answers;
      await client
        .command((command) =>
          command.edit(accountScope(client.userId), 'habitTemplates', id, fields),
        )
        .catch((error: unknown) => {
          saved.current = before;
          throw error;
        });
      return true;
    }

    async function takeBack(answers: HabitAnswers): Promise<void> {
      await write(answers);
      reset(answers);
    }

    async function save(): Promise<void> {
      const [before, answers] = [saved.current, getValues()];
      void trigger();
      if (habitForm.isValidSync(answers) && (await write(answers)))
        remember(() => takeBack(before));
    }

    const soon = debounce(() => attempt(save()), PAUSE_MS);
    const stop = subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && soon(),
    });
    return () => {
      stop();
      soon.flush();
    };
  }, [attempt, client, id, getValues, remember, reset, subscribe, trigger]);

  return control;
}
