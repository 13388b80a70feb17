import sharp from 'sharp';

/** Noise, so that no two are alike and none compresses away. */
export const noisyImage = (width = 48, height = 64) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  });

export const someJpeg = () => noisyImage().jpeg().toBuffer();
export const somePng = () => noisyImage().png().toBuffer();
