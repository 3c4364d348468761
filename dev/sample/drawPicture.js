import sharp from 'sharp';

const times = (count, draw) => Array.from({ length: count }, (_, at) => draw(at)).join('');
const disc = (x, y, r, fill) => `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;
const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;
const line = (path, stroke, width = 3) =>
  `<path d="${path}" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" fill="none"/>`;
const placed = (x, y, scale, drawing) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${drawing}</g>`;

const ground = (fill) => shape('M0 0h400v300H0z', fill);
const specks = (count, size, fill) =>
  times(count, (at) =>
    disc((at * 97 + 20) % 400, (at * at * 23 + 15) % 190, size * (1 + (at % 3) / 2), fill),
  );
const hills = (far, near) =>
  shape('M0 210Q90 120 190 200T400 180V300H0z', far) + shape('M0 260Q200 195 400 255V300H0z', near);
const cloud = (x, y) => line(`M${x} ${y}h60`, '#fff', 26) + disc(x + 26, y - 12, 20, '#fff');
const tree = (x, y, scale, leaves) =>
  placed(
    x,
    y,
    scale,
    disc(-22, -58, 28, leaves) +
      disc(22, -58, 28, leaves) +
      disc(0, -82, 30, leaves) +
      line('M0 0v-62M0-28l-16-18M0-36l15-16', '#8a6a55', 6),
  );
const baby = (x, y, scale, eyes = 'M-22 0q7-9 14 0M8 0q7-9 14 0') =>
  placed(
    x,
    y,
    scale,
    [
      disc(-44, 4, 9, '#ffdcc4'),
      disc(44, 4, 9, '#ffdcc4'),
      disc(0, 0, 45, '#ffe5d1'),
      disc(-27, 14, 8, '#ffb6c1'),
      disc(27, 14, 8, '#ffb6c1'),
      line(`${eyes}M-8 17q8 9 16 0M0-45q-12 10 0 16q8 2 7-6`, '#6b5044'),
    ].join(''),
  );
const ASLEEP = 'M-22-2q7 7 14 0M8-2q7 7 14 0';
const BRIGHTS = ['#f59fb0', '#f0b66f', '#8fd19a', '#8dbbf5', '#b7acf5'];

const SCENES = {
  smile: [
    ground('#ffe9ed'),
    specks(22, 4, '#fff'),
    disc(200, 320, 115, '#f7c873'),
    baby(200, 145, 1.7),
  ],
  park: [
    ground('#cfe6fb'),
    disc(310, 70, 28, '#fff4d1'),
    cloud(50, 70),
    hills('#a9dfb2', '#7cc48b'),
    tree(190, 240, 1.3, '#5fae74'),
  ],
  sunset: [
    ground('#ffd9c7'),
    disc(215, 165, 52, '#fff1cf'),
    cloud(270, 70),
    hills('#f5b0a5', '#dc8c94'),
  ],
  autumn: [
    ground('#fff0dc'),
    specks(16, 3, '#e8925a'),
    hills('#f0d29a', '#d9b36f'),
    tree(140, 245, 1.4, '#e8805a'),
    tree(270, 240, 1, '#f0b64f'),
  ],
  blossom: [
    ground('#e6f0fc'),
    hills('#cdeccf', '#a9dfb2'),
    tree(200, 250, 1.8, '#ffc4d1'),
    specks(34, 2, '#f59fb0'),
  ],
  night: [
    ground('#3b3f73'),
    specks(30, 1, '#fff4d1'),
    disc(290, 66, 28, '#fff4d1'),
    disc(302, 58, 25, '#3b3f73'),
    line('M130 190h130', '#eeebfc', 90),
    baby(195, 175, 1.15, ASLEEP),
    shape('M0 240Q200 185 400 240V300H0z', '#b7acf5'),
  ],
  bath: [
    ground('#dff4f6'),
    specks(16, 6, '#fff'),
    baby(200, 145, 1.25),
    times(8, (at) => disc(88 + at * 32, 204, 20 + (at % 2) * 4, '#fff')),
    shape('M55 205h290q-5 85-80 85H135q-75 0-80-85z', '#7ccfd9'),
  ],
  balloons: [
    ground('#eeebfc'),
    cloud(20, 240),
    cloud(310, 220),
    times(5, (at) => line(`M${100 + at * 50} 110L200 300`, '#aeb5c8', 1.5)),
    times(5, (at) => disc(100 + at * 50, 115 - (at % 2) * 38, 38, BRIGHTS[at])),
  ],
  rainbow: [
    ground('#e6f0fc'),
    times(5, (at) => disc(200, 235, 165 - at * 16, BRIGHTS[at])),
    disc(200, 235, 85, '#e6f0fc'),
    cloud(300, 60),
    hills('#a9dfb2', '#7cc48b'),
  ],
  snow: [
    ground('#c5d5ee'),
    specks(36, 2, '#fff'),
    hills('#e4ecf9', '#eef3fc'),
    disc(200, 215, 55, '#fff'),
    disc(200, 135, 40, '#fff'),
    line('M168 170q32 14 64 0M220 176l8 30', '#e8707f', 12),
    disc(186, 130, 4, '#2e3a59'),
    disc(214, 130, 4, '#2e3a59'),
    line('M192 146q8 7 16 0', '#2e3a59'),
  ],
};

/** A JPEG of one of SCENES, by default just large enough to print. */
export const drawPicture = (scene, { width = 1600 } = {}) =>
  sharp(
    Buffer.from(
      `<svg viewBox="0 0 400 300" width="${width}" height="${width * 0.75}">${SCENES[scene].join('')}</svg>`,
    ),
  )
    .jpeg({ quality: 92 })
    .toBuffer();
