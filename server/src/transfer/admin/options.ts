import { validate } from '@coached/domain/contract/validate';
import { type ImportPreview, unanswered } from '@coached/domain/transfer/preview';
import {
  type FileQuestion,
  importAnswers,
  type ImportAnswers,
  QUESTION_NAMES,
  QUESTIONS,
} from '@coached/domain/transfer/questions';
import { UNIT_SYSTEMS, unitOf } from '@coached/domain/units/units';
import { type Command, Option, type OptionValues } from 'commander';
import { AdminError } from '../../operating/error.ts';

const FLAGS: Record<FileQuestion, [flag: string, unsaid: string]> = {
  weightUnit: ['unit', 'its weight unit'],
  lengthUnit: ['length', 'the unit of its body measurements'],
  distanceUnit: ['distance', 'its distance unit'],
  dateOrder: ['dates', 'whether the day or the month comes first in its dates'],
  decimalMark: ['decimals', 'whether the mark in a number like 1,250 is a decimal mark'],
};

function flagFor(name: FileQuestion): string {
  return QUESTIONS[name].map((answer) => `--${FLAGS[name][0]} ${answer}`).join(' or ');
}

export function requireAnswers(
  preview: Pick<ImportPreview, 'questions'>,
  answers: ImportAnswers,
): void {
  const advice = unanswered(preview, answers).map(
    (name) => `The file does not say ${FLAGS[name][1]}. Add ${flagFor(name)}.`,
  );
  if (advice.length > 0) throw new AdminError(advice.join('\n'));
}

export function addAnswerOptions(command: Command): void {
  command.optionsGroup('For a file that does not say:');
  for (const name of QUESTION_NAMES) {
    const [flag, unsaid] = FLAGS[name];
    command.addOption(new Option(`--${flag} <answer>`, unsaid).choices(QUESTIONS[name]));
  }
}

/** A weight unit implies the other units of its system. */
export function answersIn({
  unit,
  length,
  distance,
  dates,
  decimals,
}: OptionValues): ImportAnswers {
  const system = UNIT_SYSTEMS.find((each) => unitOf('weight', each) === unit);
  return validate(importAnswers, {
    weightUnit: unit,
    lengthUnit: length ?? (system && unitOf('length', system)),
    distanceUnit: distance ?? (system && unitOf('distance', system)),
    dateOrder: dates,
    decimalMark: decimals,
  });
}
