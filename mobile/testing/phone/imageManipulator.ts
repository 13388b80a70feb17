// expo-image-manipulator on real pixels. Like the real one, it enlarges and stretches when told to.
import sharp from 'sharp';

import { File, Paths } from './fileSystem';

export const SaveFormat = { JPEG: 'jpeg' };
export const unreleased = new Set<object>();
export const saves: { width: number; height: number; compress: number }[] = [];

const open = ({ data, info: { width, height, channels } }) =>
  sharp(data, { raw: { width, height, channels } });
const pixelsOf = (image) => image.raw().toBuffer({ resolveWithObject: true });

function held(native) {
  unreleased.add(native);
  return Object.assign(native, { release: () => unreleased.delete(native) });
}

function imageRef(pixels) {
  const { width, height } = pixels.info;
  async function saveAsync({ format, compress = 1 }) {
    const name = `${saves.push({ width, height, compress })}.jpg`;
    const bytes = await open(pixels)
      .toFormat(format, { quality: compress * 100 })
      .toBuffer();
    const file = new File(Paths.cache, 'ImageManipulator', name);
    file.create({ intermediates: true });
    file.write(bytes);
    return { uri: file.uri, width, height };
  }
  return held({ width, height, saveAsync });
}

export const ImageManipulator = {
  manipulate(uri) {
    let task = new File(uri)
      .bytes()
      .then((bytes) => pixelsOf(sharp(Buffer.from(bytes)).autoOrient()));
    const queue = (edit) => {
      task = task.then((pixels) => pixelsOf(edit(open(pixels))));
      return context;
    };
    const context = held({
      rotate: (degrees) => queue((image) => image.rotate(degrees)),
      crop: ({ originX: left, originY: top, width, height }) =>
        queue((image) => image.extract({ left, top, width, height })),
      resize: ({ width, height }) => queue((image) => image.resize(width, height, { fit: 'fill' })),
      renderAsync: async () => imageRef(await task),
    });
    return context;
  },
};
