import {
  choice,
  count,
  type Infer,
  instant,
  integer,
  list,
  nothing,
  opaque,
  record,
  requiredText,
  rowId,
  text,
  uuid,
} from '../contract/fields.ts';
import { claimToBeOrCoach, defineRoute } from '../contract/route.ts';
import type { Message } from '../strings/message.ts';
import { importPreview } from './preview.ts';
import { importAnswers } from './questions.ts';

export const LISTED_IMPORTS = 50;

const fileName = requiredText(255);
const path = text(400);
const signed = record({ path });
const named = record({ id: uuid });

const listedFields = {
  id: uuid,
  name: fileName,
  createdAt: instant,
  state: choice(['uploading', 'reading', 'ready', 'storing', 'done', 'undone', 'failed']),
};

const listedImport = record(listedFields);

const fileImport = record({
  ...listedFields,
  /** How far reading or storing has come. */
  percent: integer(0, 100),
  answers: importAnswers,
  preview: importPreview.nullable(),
  problem: opaque<Message>().nullable(),
});

/** The user's changes to how names were matched. With no exercise, a name becomes their own. */
const matches = list(record({ id: rowId, exerciseId: rowId.nullable() }), 5000);

export type ListedImport = Infer<typeof listedImport>;
export type FileImport = Infer<typeof fileImport>;
export type ChosenMatches = Infer<typeof matches>;

export const beginImport = defineRoute({
  summary:
    'Get a signed path to PUT a file to, which is then read. An unconfirmed import is dropped',
  method: 'POST',
  path: '/api/imports',
  input: record({ name: fileName, bytes: count }),
  output: record({ id: uuid, path }),
  access: { role: 'any' },
});

export const listImports = defineRoute({
  summary: "List the caller's newest imports",
  method: 'GET',
  path: '/api/imports',
  input: nothing,
  output: record({ imports: list(listedImport, LISTED_IMPORTS) }),
  access: { role: 'any' },
});

export const getImport = defineRoute({
  summary: 'Tell how an import stands, and what was found in its file',
  method: 'GET',
  path: '/api/imports/:id',
  input: named,
  output: fileImport,
  access: { role: 'any' },
});

export const answerImport = defineRoute({
  summary: 'Say what the file does not, and have it read again',
  method: 'PUT',
  path: '/api/imports/:id/answers',
  input: record({ id: uuid, answers: importAnswers }),
  output: fileImport,
  access: { role: 'any' },
});

export const confirmImport = defineRoute({
  summary: 'Have all that the preview shows stored',
  method: 'POST',
  path: '/api/imports/:id/confirmation',
  input: record({ id: uuid, matches }),
  output: fileImport,
  access: { role: 'any' },
});

export const undoImport = defineRoute({
  summary: 'Take back what an import stored',
  method: 'POST',
  path: '/api/imports/:id/undo',
  input: named,
  output: fileImport,
  access: { role: 'any' },
});

export const beginExport = defineRoute({
  summary: 'Get a signed path to GET a zip of all that the caller owns',
  method: 'POST',
  path: '/api/exports',
  input: nothing,
  output: signed,
  access: { role: 'any' },
});

export const beginLogExport = defineRoute({
  summary: "Get a signed path to GET a client's workout logs as CSV",
  method: 'POST',
  path: '/api/clients/:clientId/exports',
  input: record({ clientId: uuid }),
  output: signed,
  access: { role: 'any', claims: ({ clientId }) => claimToBeOrCoach(clientId) },
});
