import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

export type Portrait = {
  /** Chooses skin, hair and clothes. */
  person?: number;
  /** 0 is before and 1 is after: lines fade and the lips fill. */
  treated?: number;
  /** In hundredths of the picture's height, and degrees. */
  shift?: [number, number];
  tilt?: number;
  zoom?: number;
  width?: number;
  height?: number;
};

const LOOKS = [
  { skin: '#EBC3A4', shade: '#D4A282', hair: '#4A2F23', top: '#35526B', lips: '#C2656B' },
  { skin: '#A8704E', shade: '#8C5839', hair: '#1E1715', top: '#B5873F', lips: '#86403F' },
  { skin: '#F2D3BD', shade: '#DDB399', hair: '#A5703A', top: '#5B7261', lips: '#CF7A7C' },
  { skin: '#D6A57E', shade: '#BD8A63', hair: '#26201F', top: '#7A4A5C', lips: '#AD5A5B' },
] as const;

/** A drawn face. The parting, the mole and the single earring show up any mirroring. */
function portraitSvg({
  person = 0,
  treated = 0,
  shift = [0, 0],
  tilt = 0,
  zoom = 1,
  width = 1536,
  height = 2048,
}: Portrait) {
  const { skin, shade, hair, top, lips } = LOOKS[person % LOOKS.length] ?? LOOKS[0];
  const fullness = 9 + treated * 9;
  const eye = (x: number) => `<g transform="translate(${x} 352)">
    <path d="M-31 0q31-24 62 0q-31 19-62 0" fill="#fff"/><circle cy="-1" r="11" fill="#4B3A2C"/>
    <circle cy="-1" r="5"/><circle cx="4" cy="-5" r="2.4" fill="#fff"/>
    <path d="M-33 1q33-27 66 0" fill="none" stroke="#2B211C" stroke-width="3.5"/>
    <path d="M-38-33q38-20 76 0" fill="none" stroke="${hair}" stroke-width="8"/></g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 600 800" preserveAspectRatio="xMidYMid slice" stroke-linecap="round">
    <linearGradient id="wall"><stop stop-color="#DCE5EC"/><stop offset="1" stop-color="#B4C3D0"/></linearGradient>
    <radialGradient id="face" cx=".42" cy=".42" r=".7"><stop offset=".5" stop-color="${skin}"/><stop offset="1" stop-color="${shade}"/></radialGradient>
    <rect width="600" height="800" fill="url(#wall)"/>
    <g transform="translate(${300 + shift[0] * 8} ${400 + shift[1] * 8}) rotate(${tilt}) scale(${zoom}) translate(-300 -400)">
      <path d="M128 350C110 170 210 106 305 106s190 70 168 250c-6 90 22 170-8 232H136c-30-62-2-148-8-238" fill="${hair}"/>
      <path d="M240 520h120v110l50 40-110 90-110-90 50-40z" fill="${shade}"/>
      <path d="M20 960c0-230 60-280 200-312q80 96 160 0c140 32 200 82 200 312z" fill="${top}"/>
      <path d="M162 340c0-120 60-176 138-176s138 56 138 176c0 140-66 238-138 238s-138-98-138-238" fill="url(#face)"/>
      <path d="M154 340C146 190 220 140 305 140s152 60 141 200c-14-60-44-110-88-138-70 10-170 30-204 138" fill="${hair}"/>
      ${eye(240)}${eye(360)}
      <g fill="none" stroke="${shade}" stroke-width="4"><path d="M290 372q-4 40-16 62 26 20 52 0"/></g>
      <g fill="none" stroke="#5A3520" stroke-width="3" opacity="${0.34 - treated * 0.28}">
        <path d="M250 262q55-12 110 0M240 282q62-12 126 0M258 440q-26 26-26 58M342 440q26 26 26 58M214 380q26 14 52 0M334 380q26 14 52 0"/>
      </g>
      <path d="M252 492q28-${fullness + 14} 48-${fullness}q20-14 48 ${fullness}q-48 ${fullness * 3.2}-96 0" fill="${lips}"/>
      <path d="M252 492q48 7 96 0" fill="none" stroke="#6B3236" stroke-width="2.5"/>
      <circle cx="384" cy="440" r="4" fill="#5A3A2A"/><circle cx="160" cy="424" r="11" fill="#E8C35A"/>
    </g></svg>`;
}

export const drawPortrait = (portrait: Portrait = {}): Promise<Buffer> =>
  sharp(Buffer.from(portraitSvg(portrait)))
    .jpeg({ quality: 85 })
    .toBuffer();

const SIGNATURE = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="240">
  <path d="M60 170C120 20 170 30 130 190c40-120 70-90 70-30s50-80 70-30 40 30 70-20c-10 90 60 40 90 0s20 70 120 30" fill="none" stroke="#000" stroke-width="5" stroke-linecap="round"/></svg>`;

export const drawSignature = (): Promise<Buffer> => sharp(Buffer.from(SIGNATURE)).png().toBuffer();

export const cameraFile = (name: string) =>
  path.join(__dirname, '../.cache/camera', `${name}.mjpeg`);

/** One JPEG is a still film to Chromium's fake camera. */
export function saveCameraFile(name: string, jpeg: Buffer): string {
  const file = cameraFile(name);
  mkdirSync(path.dirname(file), { recursive: true });
  // A running browser may be playing the old file, so it is replaced and never rewritten.
  writeFileSync(`${file}.${process.pid}`, jpeg);
  renameSync(`${file}.${process.pid}`, file);
  return file;
}
