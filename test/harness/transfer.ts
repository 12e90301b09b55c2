import { answerTo } from '@coached/client/api';
import type { ImportAnswers } from '@coached/domain/transfer/questions';
import {
  answerImport,
  beginExport,
  beginImport,
  type ChosenMatches,
  confirmImport,
  getImport,
} from '@coached/domain/transfer/routes';
import { BlobReader, BlobWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';
import pRetry from 'p-retry';
import type { Host, TestPerson } from './people.ts';

type Caller = Pick<TestPerson, 'api'>;

/** As Strong writes it on an iPhone, with no unit. */
export const STRONG_CSV = `Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE
2024-05-06 18:04:21,"Chest, back",47m,"Bench Press (Barbell)",W,45.0,12.0,0,0.0,"Feet flat\\nSlow","Felt fresh",
2024-05-06 18:04:21,"Chest, back",47m,"Bench Press (Barbell)",Rest Timer,0,0.0,0,90.0,,,
2024-05-06 18:04:21,"Chest, back",47m,"Bench Press (Barbell)",1,102.5,8.0,0,0.0,,,8.5
2024-05-06 18:04:21,"Chest, back",47m,"Bench Press (Barbell)",2,140.0,0.0,0,0.0,,,
2024-05-06 18:04:21,"Chest, back",47m,"Garage Row",1,60.0,10.0,0,0.0,,,
2024-05-19 09:30:00,"Legs",1h 2min,"Belt Squat Thing",F,80.0,6.0,0,0.0,,,
`;

export async function zipOf(files: Record<string, string | Uint8Array>) {
  const zip = new ZipWriter(new BlobWriter(), { useWebWorkers: false });
  for (const [name, content] of Object.entries(files))
    await zip.add(name, new BlobReader(new Blob([Buffer.from(content)])));
  return Buffer.from(await (await zip.close()).arrayBuffer());
}

export async function unzip(zip: Uint8Array) {
  const files: Record<string, Buffer> = {};
  for (const entry of await new ZipReader(
    new BlobReader(new Blob([Buffer.from(zip)])),
  ).getEntries())
    if (!entry.directory)
      files[entry.filename] = Buffer.from(await entry.arrayBuffer({ useWebWorkers: false }));
  return files;
}

export async function exportOf({ url }: Host, { api }: Caller) {
  const { path } = await api.call(beginExport, {});
  return Buffer.from(await (await fetch(url + path)).arrayBuffer());
}

function settled({ api }: Caller, id: string) {
  async function look() {
    const current = await api.call(getImport, { id });
    if (current.state.endsWith('ing')) throw new Error(`The import is still ${current.state}`);
    return current;
  }
  return pRetry(look, { retries: 2400, minTimeout: 50, factor: 1 });
}

export async function previewFile(
  { url }: Host,
  person: Caller,
  content: string | Uint8Array,
  answers?: ImportAnswers,
) {
  const body = Buffer.from(content);
  const { id, path } = await person.api.call(beginImport, {
    name: 'export.csv',
    bytes: body.length,
  });
  await answerTo(fetch(url + path, { method: 'PUT', body }));
  const first = await settled(person, id);
  if (!answers) return first;
  await person.api.call(answerImport, { id, answers });
  return settled(person, id);
}

export async function confirmFile(
  person: Caller,
  { id }: { id: string },
  matches: ChosenMatches = [],
) {
  await person.api.call(confirmImport, { id, matches });
  return settled(person, id);
}

export async function importFile(...file: Parameters<typeof previewFile>) {
  return confirmFile(file[1], await previewFile(...file));
}
