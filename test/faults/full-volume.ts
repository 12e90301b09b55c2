import fs from 'node:fs';
import { join } from 'node:path';

// Loaded into a server before its own code, since making a small volume takes root.
// While the media folder holds this file, streams that write there fail as on a full disk.
const FULL = join(process.env.MEDIA_FOLDER, 'full');
const STDERR = 2;

for (const name of ['write', 'writev'] as const) {
  const write = fs[name];
  fs[name] = (descriptor: number, ...rest) =>
    descriptor > STDERR && fs.existsSync(FULL)
      ? rest.at(-1)(Object.assign(new Error('No space left on device'), { code: 'ENOSPC' }))
      : write(descriptor, ...rest);
}
