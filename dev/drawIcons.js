// Draws the app's icons from its mark. Run it after changing app/assets/mark.svg.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const asset = (name) => fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));
const mark = (size) => sharp(asset('mark.svg'), { density: 600 }).resize(size);
const margin = (size) => ({
  top: size,
  bottom: size,
  left: size,
  right: size,
  background: '#0000',
});

await mark(512).toFile(asset('mark.png'));
await mark(1024).flatten({ background: '#fff' }).toFile(asset('icon.png'));
// Android crops an adaptive icon to its middle two thirds.
await mark(704).extend(margin(160)).toFile(asset('adaptive-icon.png'));

// Android draws a notification's icon as a silhouette, so the disc behind the tree must go.
const tree = (await readFile(asset('mark.svg'), 'utf8')).replace(/<circle[^>]*>/, '');
await sharp(Buffer.from(tree.replace(/#\w{6}/g, '#fff')))
  .resize(96)
  .toFile(asset('notification-icon.png'));
