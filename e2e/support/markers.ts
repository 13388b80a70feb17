import type { Page } from '@playwright/test';
import sharp from 'sharp';

type Box = { x: number; y: number; width: number; height: number };
const CHANNELS = { red: 0, lime: 1, blue: 2 };
export type Colour = keyof typeof CHANNELS;

export const drawShapes = (width: number, height: number, shapes: string) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="#555"/>${shapes}</svg>`),
  )
    .jpeg({ quality: 92 })
    .toBuffer();

/** Looks at part of the screen. The result gives any colour's centre, and its count of pixels. */
export async function lookAt(page: Page, clip: Box, style?: string) {
  const screenshot = sharp(await page.screenshot({ clip, style })).removeAlpha();
  const { data, info } = await screenshot.raw().toBuffer({ resolveWithObject: true });
  return (colour: Colour) => {
    let [x, y, pixels] = [0, 0, 0];
    for (let at = 0; at < info.width * info.height; at++) {
      const level = (step: number) => data[at * 3 + ((CHANNELS[colour] + step) % 3)];
      if (level(0) - Math.max(level(1), level(2)) < 110) continue;
      x += at % info.width;
      y += Math.floor(at / info.width);
      pixels++;
    }
    return { x: x / pixels, y: y / pixels, pixels };
  };
}

export const distance = (a: { x: number; y: number }, b: { x: number; y: number }) =>
  Math.hypot(a.x - b.x, a.y - b.y);
