import { writeFile } from 'node:fs/promises';
import { Refusal } from '@coached/domain/contract/problem';
import { MAX_IMAGE_SIDE } from '@coached/domain/media/limits';
import { notAnImage, tooManyPixels } from '@coached/domain/media/routes';
import { fileTypeFromFile } from 'file-type';
import sharp, { type Sharp } from 'sharp';

const TYPES = new Set(['image/jpeg', 'image/png', 'image/webp', 'image/avif', 'image/gif']);
const MAX_PIXELS = 100_000_000;
const THUMBNAIL_SIDE = 480;

// Each file is read once, and the cache would hold it open after it is deleted.
sharp.cache(false);

function refuse(): never {
  throw new Refusal(notAnImage);
}

/** sharp writes no metadata unless asked to. */
function jpegWithin(path: string, side: number): Sharp {
  return sharp(path, { failOn: 'truncated' })
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 });
}

/** Writes an upright copy with no metadata, and its thumbnail. Gives their content type. */
export async function cleanImage(
  source: string,
  target: string,
  thumbnail: string,
): Promise<string> {
  const { mime } = (await fileTypeFromFile(source)) ?? refuse();
  if (!TYPES.has(mime)) refuse();
  const { width, height } = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(refuse);
  if (width * height > MAX_PIXELS) throw new Refusal(tooManyPixels);
  // Decoding is kept apart from writing, so that a full disk is not blamed on the picture.
  await writeFile(target, await jpegWithin(source, MAX_IMAGE_SIDE).toBuffer().catch(refuse));
  await jpegWithin(target, THUMBNAIL_SIDE).toFile(thumbnail);
  return 'image/jpeg';
}
