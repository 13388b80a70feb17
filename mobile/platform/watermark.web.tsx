import type { Original, Watermarker } from './watermark';
import { WATERMARK_QUALITY, watermarkLook } from './watermarkLook';

function drawPill(context: OffscreenCanvasRenderingContext2D, text: string) {
  const { width, height } = context.canvas;
  const { fontSize, fontFamily, color, backgroundColor, pillHeight, padding, margin } =
    watermarkLook(width, height);
  const widthAt = (size: number) => {
    context.font = `${size}px ${fontFamily}, sans-serif`;
    return context.measureText(text).width;
  };
  const room = width - 2 * (margin + padding);
  const pillWidth = widthAt(fontSize * Math.min(1, room / widthAt(fontSize))) + 2 * padding;
  const top = height - margin - pillHeight;

  context.fillStyle = backgroundColor;
  context.roundRect((width - pillWidth) / 2, top, pillWidth, pillHeight, pillHeight / 2);
  context.fill();
  context.fillStyle = color;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(text, width / 2, top + pillHeight / 2);
}

async function draw({ uri, width, height }: Original, text: string) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser has no canvas to spare.');
  context.drawImage(image, 0, 0, width, height);
  drawPill(context, text);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: WATERMARK_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export const useWatermarker = (): Watermarker => ({ stage: null, draw });
