import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { chunk, uniq } from 'es-toolkit';
import { clipOf } from '../clips/clip.ts';
import { exercises } from '../exercises/exercises.ts';
import { createPainter } from '../render/picture.ts';

const SIZE = 200;
const STILLS = 4;
const PER_ROW = 2;
const ROWS = 6;
const FOLDER = 'screenshots/exercises';

const words = process.argv.slice(2);
const chosen = exercises.filter(
  ({ id }) => words.length === 0 || words.some((word) => id.includes(word)),
);

mkdirSync(FOLDER, { recursive: true });
for (const [index, sheet] of chunk(chosen, PER_ROW * ROWS).entries()) {
  const stills = sheet.map(clipOf).flatMap((clip) => {
    const frames = uniq(clip.animation.frames);
    const draw = createPainter(clip, frames, SIZE);
    const spaced = Array.from(
      { length: STILLS },
      (_, still) => frames[Math.round((still * (frames.length - 1)) / (STILLS - 1))],
    );
    return spaced.map((frame) => draw(frame ?? clip.animation.start));
  });
  const file = `${FOLDER}/${index + 1}.png`;
  const options = `-v error -y -f rawvideo -pix_fmt rgb24 -s ${SIZE}x${SIZE} -i - -vf tile=${STILLS * PER_ROW}x${ROWS} -update 1`;
  execFileSync('ffmpeg', [...options.split(' '), file], { input: Buffer.concat(stills) });
  // The names are kept off the picture: an exercise should be recognised without its own.
  console.log(`${file}: ${sheet.map(({ id }) => id).join(', ')}`);
}
