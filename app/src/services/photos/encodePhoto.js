import { UPLOAD_LIMITS, encodingsFor, shrunkSize } from '@hibinoki/domain';
import { ImageManipulator } from 'expo-image-manipulator';

const QUALITY = 0.9;

async function encode(uri, { format, shrinks }) {
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  try {
    // Measured once decoded, when it is upright. A picker may report the stored size.
    images.push(await context.renderAsync());
    if (shrinks) images.push(await context.resize(shrunkSize(images[0])).renderAsync());
    return (await images.at(-1).saveAsync({ format, compress: QUALITY })).uri;
  } finally {
    // Each holds a whole bitmap, which the garbage collector cannot see.
    for (const native of [context, ...images]) native.release();
  }
}

/** Re-encodes a picked photo, which drops its location and leaves no HEIC. Gives the new file. */
export async function encodePhoto(asset, files) {
  let uri;
  for (const encoding of encodingsFor(asset)) {
    uri = await encode(asset.uri, encoding);
    if ((await files.sizeOf(uri)) < UPLOAD_LIMITS.bytes) break;
  }
  return uri;
}
