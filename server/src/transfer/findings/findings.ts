import { addDays, type Day, dayIn } from '@coached/domain/time/day';
import type { Instant } from '@coached/domain/time/instant';
import type { ImportAnswers } from '@coached/domain/transfer/questions';
import type { FilePart } from '../files/parts.ts';
import { createFoundDays, type FoundDays } from './days.ts';
import { createDoubts, type Doubts } from './doubts.ts';
import { skipInto, type SkippedRow, type SkipRow } from './place.ts';
import { createFoundWorkouts, type FoundWorkouts } from './workouts.ts';

export interface ReadingTerms {
  answers: ImportAnswers;
  /** The zone of the times that state none. */
  timezone: string;
  now: Instant;
}

/** What one app says in one file. */
export interface SourceFindings {
  source: string;
  workouts: FoundWorkouts;
  days: FoundDays;
}

/** All that readers gather from an upload. */
export interface Findings {
  doubts: Doubts;
  /** Nothing can have happened after this day, in any zone. */
  lastDay: Day;
  sources: SourceFindings[];
  skipped: SkippedRow[];
  unread: Set<string>;
  skip: SkipRow;
  open(source: string): SourceFindings;
}

export interface FileReader {
  /** All of it ends up in memory, and not only daily totals. */
  isKeptWhole: boolean;
  read(part: FilePart, findings: Findings): Promise<void>;
}

/** Gives a reader for a file that starts like this, if it knows the kind. */
export type FileFormat = (part: FilePart, head: string) => FileReader | undefined;

export function createFindings(terms: ReadingTerms): Findings {
  const sources: SourceFindings[] = [];
  const skipped: SkippedRow[] = [];
  const skip = skipInto(skipped);
  return {
    doubts: createDoubts(terms.answers),
    lastDay: addDays(dayIn('UTC', terms.now), 1),
    sources,
    skipped,
    unread: new Set(),
    skip,
    open(source) {
      const found = {
        source,
        workouts: createFoundWorkouts(source, terms.timezone, skip),
        days: createFoundDays(skip),
      };
      sources.push(found);
      return found;
    },
  };
}
