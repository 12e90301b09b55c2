import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { memoize } from 'es-toolkit';
import type { Clip } from '../clips/clip.ts';
import { MEDIA_FOLDER } from '../media.ts';
import { FRAMES_PER_SECOND } from '../rig/animate.ts';
import { createPainter } from './picture.ts';

const VIDEO_SIZE = 540;
const POSTER_SIZE = 360;

const INPUT = `-v error -y -f rawvideo -pix_fmt rgb24 -s ${VIDEO_SIZE}x${VIDEO_SIZE} -r ${FRAMES_PER_SECOND} -i -`;
const VIDEO = [
  '-vf trim=start_frame=1,setpts=PTS-STARTPTS,scale=out_color_matrix=bt709:out_range=tv,format=yuv420p',
  '-c:v libx264 -threads 1 -preset fast -tune animation -crf 24 -profile:v high -level 3.1',
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -movflags +faststart -an',
].join(' ');
const POSTER = `-vf trim=end_frame=1,scale=${POSTER_SIZE}:-1:flags=lanczos -q:v 4 -update 1`;

/** Writes a clip's video and poster with one run of ffmpeg, whose first frame is the poster. */
export function encode(clip: Clip): void {
  const { poster, frames } = clip.animation;
  const draw = memoize(createPainter(clip, frames, VIDEO_SIZE));
  const closeUp = createPainter(clip, [poster], VIDEO_SIZE)(poster);
  const path = join(MEDIA_FOLDER, clip.exercise.id);
  execFileSync(
    'ffmpeg',
    [...INPUT.split(' '), ...VIDEO.split(' '), `${path}.mp4`, ...POSTER.split(' '), `${path}.jpg`],
    { input: Buffer.concat([closeUp, ...frames.map((frame) => draw(frame))]) },
  );
}
