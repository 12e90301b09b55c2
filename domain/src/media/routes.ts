import { choice, count, record, text } from '../contract/fields.ts';
import { defineProblem } from '../contract/problem.ts';
import { defineRoute } from '../contract/route.ts';
import { claimsToName, readableKey, uploadKey } from './key.ts';
import { MEDIA_KINDS } from './limits.ts';

export const notAnImage = defineProblem(415, 'not-an-image', 'media.notAnImage');
export const notAVideo = defineProblem(415, 'not-a-video', 'media.notAVideo');
export const tooManyPixels = defineProblem(413, 'too-many-pixels', 'media.tooManyPixels');
export const accountFull = defineProblem(413, 'account-full', 'media.accountFull');
export const notUploaded = defineProblem(404, 'not-uploaded', 'media.notUploaded');

const kind = choice(MEDIA_KINDS);
const signedPath = text(400);

export const beginUpload = defineRoute({
  summary: 'Get a signed path to PUT a file to, or null if the server already has it',
  method: 'POST',
  path: '/api/media/uploads',
  input: record({ key: uploadKey, kind, bytes: count }),
  output: record({ path: signedPath.nullable() }),
  access: { role: 'any', claims: ({ key }) => claimsToName(key) },
});

export const beginDownload = defineRoute({
  summary: 'Get a signed path to GET a file from, if the caller may read something that names it',
  method: 'POST',
  path: '/api/media/downloads',
  input: record({ key: readableKey }),
  output: record({ path: signedPath, kind, bytes: count }),
  access: { role: 'any' },
});
