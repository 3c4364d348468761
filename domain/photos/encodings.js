import { UPLOAD_LIMITS } from './media.js';

const SHRUNK_SIDE = 2048;
const MAY_BE_TRANSPARENT = ['image/png', 'image/webp', 'image/gif'];

/** The ways for a phone to encode a picked photo, best first. It keeps the first that fits. */
export function encodingsFor({ mimeType, fileSize, width, height }) {
  const isLarge = fileSize >= UPLOAD_LIMITS.bytes || width * height > UPLOAD_LIMITS.pixels;
  // Android's JPEG encoder paints transparency black, so the server is left to put it on white.
  const format = MAY_BE_TRANSPARENT.includes(mimeType) ? 'png' : 'jpeg';
  return [
    !isLarge && { format, shrinks: false },
    format === 'png' && { format, shrinks: true },
    { format: 'jpeg', shrinks: true },
  ].filter(Boolean);
}

export function shrunkSize({ width, height }) {
  const scale = Math.min(1, SHRUNK_SIDE / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
