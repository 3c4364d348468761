import sharp from 'sharp';

const bar = (x, y, width, fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="10" rx="5" fill="${fill}"/>`;

/** A JPEG in the shape of a certificate, with bars where the words would be. */
export function drawCard(paper, ink) {
  const lines = [150, 110, 170, 90].map(
    (width, at) => bar(24, 72 + at * 28, 48, ink) + bar(88, 72 + at * 28, width, '#9aa3b5'),
  );
  const svg = `<svg viewBox="0 0 320 200" width="1600" height="1000">
    <rect width="320" height="200" fill="${paper}"/><rect width="320" height="48" fill="${ink}"/>
    ${bar(100, 19, 120, paper)}${lines.join('')}
    <circle cx="272" cy="164" r="18" fill="none" stroke="#d9574f" stroke-width="3"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
