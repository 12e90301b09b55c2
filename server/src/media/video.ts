import { Refusal } from '@coached/domain/contract/problem';
import { notAVideo } from '@coached/domain/media/routes';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

/** Recorders round the length that they state, and their tracks end at slightly different times. */
const SLACK_SECONDS = 1;

function refuse(): never {
  throw new Refusal(notAVideo);
}

/**
 * Copies the picture and sound, unchanged, into a new container, which leaves the location and
 * other metadata behind. Gives the copy's content type.
 */
export async function cleanVideo(source: string, target: string): Promise<string> {
  using input = new Input({ source: new FilePathSource(source), formats: [MP4, QTFF, WEBM] });
  const picture = (await input.getPrimaryVideoTrack().catch(refuse)) ?? refuse();
  // A file that was cut short would be copied, with no error, as far as it goes.
  const statedSeconds = (await input.getDurationFromMetadata()) ?? 0;
  if ((await input.computeDuration()) < statedSeconds - SLACK_SECONDS) refuse();
  const format =
    (await input.getFormat()) === WEBM
      ? new WebMOutputFormat()
      : new Mp4OutputFormat({ fastStart: false });
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target: new FilePathTarget(target) }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  }).catch(refuse);
  if (!conversion.utilizedTracks.includes(picture)) refuse();
  await conversion.execute();
  return format.mimeType;
}
