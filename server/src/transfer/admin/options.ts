import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { validate } from '@coached/domain/contract/validate';
import { type ImportPreview, unanswered } from '@coached/domain/transfer/preview';
import {
  type FileQuestion,
  importAnswers,
  type ImportAnswers,
  QUESTIONS,
} from '@coached/domain/transfer/questions';
import { UNIT_SYSTEMS, unitOf } from '@coached/domain/units/units';
import { attempt } from 'es-toolkit';
import { AdminError } from '../../operating/error.ts';

const USAGE = `Usage: npm run admin -- import FILE (--email ADDRESS | --dry-run) [options]

For a file that does not say:
  --unit kg|lb                   Weights. kg implies cm and km; lb implies in and mi
  --length cm|in                 Body measurements
  --distance km|mi               Distances
  --dates day-first|month-first  What 03/04/2025 means
  --decimals point|comma         The decimal mark, which tells what 1,250 means`;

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

export interface ImportCommand {
  path: string;
  /** Left out for a dry run. */
  address?: string;
  answers: ImportAnswers;
}

export function parseImportCommand(args: string[], folder: string): ImportCommand {
  const word = { type: 'string' } as const;
  const options = {
    email: word,
    unit: word,
    length: word,
    distance: word,
    dates: word,
    decimals: word,
    'dry-run': { type: 'boolean' },
  } as const;
  const [, parsed] = attempt(() => parseArgs({ args, options, allowPositionals: true }));
  const [command, file, ...rest] = parsed?.positionals ?? [];
  if (!parsed || command !== 'import' || !file || rest.length > 0) throw new AdminError(USAGE);
  const { values } = parsed;
  if (!values.email && !values['dry-run']) throw new AdminError(USAGE);

  const system = UNIT_SYSTEMS.find((each) => unitOf('weight', each) === values.unit);
  const [, answers] = attempt(() =>
    validate(importAnswers, {
      weightUnit: values.unit,
      lengthUnit: values.length ?? (system && unitOf('length', system)),
      distanceUnit: values.distance ?? (system && unitOf('distance', system)),
      dateOrder: values.dates,
      decimalMark: values.decimals,
    }),
  );
  if (!answers) throw new AdminError(USAGE);
  const path = resolve(folder, file);
  if (!statSync(path, { throwIfNoEntry: false })?.isFile())
    throw new AdminError(`There is no file at ${path}.`);
  return { path, address: values['dry-run'] ? undefined : values.email, answers };
}
