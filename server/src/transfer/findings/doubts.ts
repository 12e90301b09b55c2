import type { ImportPreview } from '@coached/domain/transfer/preview';
import {
  type AnswerTo,
  type FileQuestion,
  type ImportAnswers,
  QUESTIONS,
} from '@coached/domain/transfer/questions';
import { memoize } from 'es-toolkit';

/** What a file leaves unsaid, and what elsewhere in it gives the answer away. */
export interface Doubts {
  /** The answer, or while there is none, a stand-in with which reading can go on. */
  ask<Name extends FileQuestion>(name: Name): AnswerTo<Name>;
  /** For a question that may stay open. */
  offer<Name extends FileQuestion>(name: Name): AnswerTo<Name> | undefined;
  notice<Name extends FileQuestion>(name: Name, evidence: AnswerTo<Name>): void;
  /** The answers that the file itself gave to what was asked. */
  settled(): ImportAnswers;
  /** What was asked and is for the user to say. */
  open(): ImportPreview['questions'];
}

export function createDoubts(answers: { [Name in FileQuestion]?: AnswerTo<Name> }): Doubts {
  const asked = new Map<FileQuestion, boolean>();
  const noticed = memoize((_name: FileQuestion) => new Set<string>());
  const isSettled = (name: FileQuestion): boolean => noticed(name).size === 1;
  return {
    ask(name) {
      asked.set(name, true);
      return answers[name] ?? QUESTIONS[name][0];
    },
    offer(name) {
      if (!asked.has(name)) asked.set(name, false);
      return answers[name];
    },
    notice: (name, evidence) => void noticed(name).add(evidence),
    settled: () =>
      Object.fromEntries(
        [...asked.keys()].filter(isSettled).map((name) => [name, ...noticed(name)]),
      ),
    open: () => [...asked].flatMap(([name, needed]) => (isSettled(name) ? [] : { name, needed })),
  };
}
