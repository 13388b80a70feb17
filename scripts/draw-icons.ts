// Draws the app's icons and splash from mobile/assets/mark.svg. Run with `npm run icons`.
import path from 'node:path';

import sharp from 'sharp';

import { colors } from '../mobile/theme/tokens';

const SIZE = 1024;
const asset = (name: string) => path.join(__dirname, '../mobile/assets', name);

async function draw(name: string, { radius = 0, fill = colors.action as string, markScale = 1 }) {
  const tile = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    <rect width="${SIZE}" height="${SIZE}" rx="${radius}" fill="${fill}"/></svg>`;
  const mark = await sharp(asset('mark.svg'))
    .resize(Math.round(SIZE * markScale))
    .toBuffer();
  await sharp(Buffer.from(tile))
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(asset(name));
}

void Promise.all([
  draw('icon.png', {}),
  // Android crops the foreground to a shape within its middle two thirds.
  draw('adaptive-icon.png', { fill: 'none', markScale: 0.68 }),
  draw('splash.png', { radius: 230 }),
]);
