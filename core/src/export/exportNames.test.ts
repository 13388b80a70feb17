import { exportFormat, withEntryNames } from './exportNames';

test('one photo is a JPEG and several are a ZIP, named by the time of the export', () => {
  const now = new Date(2027, 0, 7, 9, 5, 3);
  expect([exportFormat(1, now), exportFormat(2, now)]).toEqual([
    { name: 'photo-20270107-090503.jpg', mimeType: 'image/jpeg' },
    { name: 'photos-20270107-090503.zip', mimeType: 'application/zip' },
  ]);
});

test('entries are numbered, and name an area only if it is built in', () => {
  const photos = [
    { visitId: 'before', area: 'Face front' },
    { visitId: 'before', area: 'Face front' },
    { visitId: 'after', area: '../Maya’s scar', isCustomArea: false },
    { visitId: 'after', area: ' LIPS ' },
  ];
  expect(withEntryNames(photos).map(({ name }) => name)).toEqual([
    '001-visit-1-face-front.jpg',
    '002-visit-1-face-front.jpg',
    '003-visit-2.jpg',
    '004-visit-2-lips.jpg',
  ]);
});
