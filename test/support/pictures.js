import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

const COLOURS = {
  red: [220, 30, 30],
  green: [30, 160, 60],
  blue: [30, 60, 220],
  white: [255, 255, 255],
};

/** A sharp image of one of COLOURS. */
export function plainImage(colour, width = 60, height = 40) {
  const [r, g, b] = COLOURS[colour];
  return sharp({ create: { width, height, channels: 3, background: { r, g, b } } });
}

export const plainJpeg = (colour = 'red') => plainImage(colour).jpeg().toBuffer();

export const transparentPng = () => plainImage('blue').ensureAlpha(0).png().toBuffer();

/** A portrait as a phone stores it: 4032×3024 on its side, with a location. `quality` sets its weight. */
export const cameraJpeg = (quality) =>
  sharp(randomBytes(1512 * 1134 * 3), { raw: { width: 1512, height: 1134, channels: 3 } })
    .resize(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 39/1 29/1' } })
    .jpeg({ quality, optimiseCoding: false })
    .toBuffer();

/** The name in COLOURS of an image's first pixel, or else its values. No profile is applied. */
export async function colourOf(bytes) {
  const pixel = [...(await sharp(bytes, { ignoreIcc: true }).raw().toBuffer()).subarray(0, 3)];
  const isNear = (name) => COLOURS[name].every((value, at) => Math.abs(value - pixel[at]) <= 16);
  return Object.keys(COLOURS).find(isNear) ?? pixel.join();
}

export async function shapeOf(bytes) {
  const { format, width, height } = await sharp(bytes).metadata();
  return `${format} ${width}×${height}`;
}

/** The colours of the photos that the server has under these keys. */
export const coloursOf = (person, keys) =>
  Promise.all(keys.map(async (key) => colourOf(await person.get(`/media/${key}`))));
