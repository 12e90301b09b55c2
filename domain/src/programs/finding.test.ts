import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bestFitFirst, isRecommended, matchesFilter, type ProgramFilter } from './finding.ts';
import { NEW_PROGRAM, type Program } from './program.ts';

function program(title: string, rest: Partial<Program>): Program {
  return { ...NEW_PROGRAM, id: title, title, ...rest };
}

const outline = { daysPerWeek: 3, minutes: 30, followAlong: false };
const programs = [
  program('Peak', { goal: 'strength', level: 'advanced' }),
  program('Base', { goal: 'strength', level: 'beginner', outline }),
  program('Café Run', { goal: 'endurance', level: 'intermediate', equipment: 'none', outline }),
  program('Waves', { goal: 'strength', level: 'intermediate' }),
  program('All Round', { goal: 'general', level: 'beginner' }),
];
const titles = (some: Program[]) => some.map(({ title }) => title);

test('a program must pass every filter', () => {
  const found = (filter: ProgramFilter) =>
    titles(programs.filter((each) => matchesFilter(each, filter)));
  assert.deepEqual(found({ daysPerWeek: 3 }), ['Base', 'Café Run']);
  assert.deepEqual(found({ daysPerWeek: 3, equipment: 'gym' }), ['Base']);
  assert.deepEqual(found({ goal: 'strength', level: 'advanced' }), ['Peak']);
  assert.deepEqual(found({ query: ' RUN cafe' }), ['Café Run']);
  assert.deepEqual(found({ query: 'run', goal: 'strength' }), []);
});

test('what is recommended has the goal and level given, and harder programs come last', () => {
  const answers = { goal: 'strength', level: 'intermediate' } as const;
  assert.deepEqual(titles(programs.filter((each) => isRecommended(each, answers))), ['Waves']);
  assert.deepEqual(titles(bestFitFirst(programs, answers)), [
    'Waves',
    'Café Run',
    'Base',
    'All Round',
    'Peak',
  ]);
});

test('someone who skipped the questions is offered a general start', () => {
  const offered = programs.filter((each) => isRecommended(each, { goal: null, level: null }));
  assert.deepEqual(titles(offered), ['All Round']);
});
