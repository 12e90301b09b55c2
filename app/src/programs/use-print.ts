import type { Prescription } from '@coached/domain/programs/prescription';
import { type ProgramDay, trainingDays } from '@coached/domain/programs/program';
import type { Sheet } from '@coached/domain/programs/sheet';
import { escape } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useOwnExercises } from '../exercises/use-own-exercises.ts';
import { printPage } from '../platform/print';
import { facts } from '../strings/facts.ts';
import { usePrescriptionText } from './use-prescription-text.ts';

const STYLE = `
  body { font: 11pt system-ui, sans-serif }
  section { break-inside: avoid }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  td { padding: 6pt 4pt; border: 0.5pt solid gray; vertical-align: top }`;

function tag(name: string, words = ''): string {
  return `<${name}>${escape(words)}</${name}>`;
}

/** Gives the function that prints a program, with a column in which to write what was lifted. */
export function usePrint(): (sheet: Sheet) => Promise<void> {
  const { t } = useTranslation();
  const textOf = usePrescriptionText();
  const known = useOwnExercises();
  const rowOf = (item: Prescription): string =>
    `<tr>${tag('td', known.get(item.exerciseId)?.name)}${tag('td', facts(textOf(item, 'full'), item.notes))}${tag('td')}</tr>`;
  const sectionOf = (day: ProgramDay): string =>
    `<section>${tag('h3', facts(t('programs.week', day), t('programs.day', day), day.title))}${tag('p', day.notes)}<table>${day.items.map(rowOf).join('')}</table></section>`;
  return ({ program, days }) =>
    printPage(
      [
        '<!doctype html><meta charset="utf-8">',
        tag('style', STYLE),
        tag('title', program.title),
        tag('h1', program.title),
        tag('p', program.description),
        ...trainingDays(program, days).map(sectionOf),
      ].join(''),
    );
}
