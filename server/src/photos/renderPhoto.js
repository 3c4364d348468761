import { Refusal, UPLOAD_LIMITS } from '@hibinoki/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';

const RASTER_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];

export const RENDITIONS = {
  // Optimised coding holds the whole image a second time, which doubles the server's memory.
  full: { quality: 90, optimiseCoding: false },
  screen: { quality: 82, side: 1600 },
  thumb: { quality: 78, side: 480 },
};

// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);
// Even the size of a drawing takes parsing all of it.
sharp.block({ operation: ['VipsForeignLoadSvgFile'] });

// Bounds memory, and leaves one of Node's four worker threads to files and passwords.
const inTurn = pLimit(3);

function refuseUnreadable() {
  throw new Refusal(415, 'unsupportedType', { file: 'notAPhoto' });
}

/** sharp converts an embedded profile to sRGB, and writes no metadata unless it is asked to. */
const render = (path, { side, ...encoding }) =>
  sharp(path, { autoOrient: true, failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(encoding)
    .toBuffer()
    .catch(refuseUnreadable);

/** An uploaded file's upright `width` and `height`, and its `jpegs` as `[size, bytes]`. */
export async function renderPhoto(path) {
  const header = await sharp(path, { limitInputPixels: false }).metadata().catch(refuseUnreadable);
  if (!RASTER_FORMATS.includes(header.format)) refuseUnreadable();
  if (header.width * header.height > UPLOAD_LIMITS.pixels) {
    throw new Refusal(413, 'tooLarge', { file: 'tooManyPixels' });
  }
  const jpegs = await Promise.all(
    Object.entries(RENDITIONS).map(async ([size, rendition]) => [
      size,
      await inTurn(render, path, rendition),
    ]),
  );
  return { ...header.autoOrient, jpegs };
}
