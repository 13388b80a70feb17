import { disk, files } from '@/testing/phone/fileSystem';

import { openMediaFolder } from './mediaFolder';

const bytes = new Uint8Array([1, 2, 3, 4]);

test('files live in the folder that backups skip, and removal is safe to repeat', async () => {
  const folder = openMediaFolder('clinic');
  await folder.write('a.jpg', bytes);
  await folder.write('b.jpg', bytes);
  expect(await folder.uri('a.jpg')).toBe('file:///documents/media/clinic/a.jpg');
  expect(await folder.read('a.jpg')).toEqual(bytes);
  expect(await folder.list('b')).toMatchObject([{ key: 'b.jpg', size: 4 }]);

  await folder.remove(['a.jpg', 'a.jpg', 'b.jpg']);
  expect(await folder.read('a.jpg')).toBeNull();
});

test('a write cut short by a full disk leaves no file', async () => {
  disk.full = true;
  await expect(openMediaFolder('clinic').write('a.jpg', bytes)).rejects.toThrow('No space');
  expect([...files.keys()]).toEqual([]);
});
