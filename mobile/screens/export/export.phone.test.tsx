import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import JSZip from 'jszip';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import sharp from 'sharp';

import { redrawImage } from '@/platform/images';
import { dropPhotoCopies } from '@/platform/photoCopies';
import { addConsentedVisit } from '@/services/export/testing/consentedVisit';
import { files } from '@/testing/phone/fileSystem';
import { enterPin, launchApp, systemReports, tap } from '@/testing/phone/launchApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('@/platform/images', () => ({
  ...jest.requireActual('@/platform/images'),
  redrawImage: jest.fn(),
}));

const FULL_SIZE = { width: 1536, height: 2048 };
const PATIENTLY = { timeout: 20_000 };

const cachedFiles = () => [...files.keys()].filter((uri) => uri.startsWith('file:///cache'));
const sharedBytes = () => Buffer.from(files.get(shareAsync.mock.lastCall[0]).bytes);
const choose = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const stagedImage = () => screen.UNSAFE_getAllByProps({ cachePolicy: 'none' })[0];
const stagedView = () => stagedImage().parent;

/** Android rounds a view to whole pixels. iOS rounds up its size, which is a 32-bit float. */
function capturedPixels(points) {
  const pixels = Math.fround(points) * PixelRatio.get();
  return Platform.OS === 'ios' ? Math.ceil(pixels) : Math.round(pixels);
}

async function captureStage(_view, { quality, width, height }) {
  if (width || height) throw new Error('These are points on iOS and pixels on Android.');
  const { style } = stagedView().props;
  const jpeg = await sharp(Buffer.from(files.get(stagedImage().props.source.uri).bytes))
    .resize(capturedPixels(style.width), capturedPixels(style.height), { fit: 'fill' })
    .withExif({ IFD0: { Software: 'The system’s encoder' } })
    .jpeg({ quality: quality * 100 })
    .toBuffer();
  return jpeg.toString('base64');
}

beforeEach(async () => {
  await dropPhotoCopies();
  shareAsync.mockReset().mockResolvedValue(undefined);
  captureRef.mockReset().mockImplementation(captureStage);
  redrawImage.mockImplementation(async (source, editFor) => {
    const { size } = editFor();
    const bytes = await sharp(Buffer.from(source.split(',')[1], 'base64'))
      .resize(size)
      .toBuffer();
    files.set('file:///cache/redrawn.jpg', { bytes });
    return { uri: 'file:///cache/redrawn.jpg', bytes, ...size };
  });
});

async function selectForPatient(areas) {
  let visit;
  const { workspace, patientId } = await launchApp(async (clinic) => {
    visit = await addConsentedVisit(clinic, areas, FULL_SIZE);
  });
  await enterPin();
  await tap(/Maya Lindqvist/, 'Export', 'Select all');
  await choose('radio', /Send to patient/);
  return { ...visit, logs: async () => (await workspace.records.chart(patientId)).exportLogs };
}

async function startWatermarked(areas) {
  const visit = await selectForPatient(areas);
  await choose('switch', /Watermark/);
  await tap(/^Export \d/);
  return visit;
}

const staged = (photo) =>
  waitFor(() => expect(stagedImage().props.source.uri).toContain(photo.mediaKey), PATIENTLY);

async function display(photo) {
  await staged(photo);
  act(() => stagedView().props.onLayout());
  act(() => stagedImage().props.onDisplay());
}

const handedOver = () => screen.findByText('Handed to the share sheet', {}, PATIENTLY);

test('one photo goes to the sheet as a JPEG in the cache, once for a double tap', async () => {
  const { jpegs, logs } = await selectForPatient(['Lips']);
  const button = screen.getByRole('button', { name: 'Export 1 photo' });
  await act(async () => [button, button].forEach((each) => fireEvent.press(each)));
  await handedOver();
  expect(shareAsync.mock.calls).toEqual([
    [
      expect.stringMatching(/^file:\/\/\/cache\/exports\/\d+\/photo-[\d-]+\.jpg$/),
      { mimeType: 'image/jpeg' },
    ],
  ]);
  expect(sharedBytes().equals(jpegs[0])).toBe(true);
  expect(await logs()).toHaveLength(1);
});

test('a ZIP and its log outlast the lock that the open sheet causes', async () => {
  const { logs } = await selectForPatient(['Lips', 'Neck']);
  let closeSheet;
  shareAsync.mockReturnValue(new Promise((resolve) => (closeSheet = resolve)));
  await tap('Export 2 photos');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), PATIENTLY);
  await systemReports('background', 'active');
  await act(async () => closeSheet());

  expect(screen.getByText(/Enter the PIN/)).toBeTruthy();
  expect(shareAsync.mock.calls).toEqual([
    [expect.stringMatching(/\.zip$/), { mimeType: 'application/zip' }],
  ]);
  expect(Object.keys((await JSZip.loadAsync(sharedBytes())).files)).toHaveLength(2);
  expect(await logs()).toHaveLength(1);
});

test.each([1, 2, 3, 2.625])(
  'a watermarked photo keeps its size at pixel ratio %d',
  async (ratio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);
    const { photos } = await startWatermarked(['Lips']);
    await staged(photos[0]);
    const text = stagedView().findAllByProps({ children: 'Juniper Skin Clinic' })[0].props;
    expect(text.style.fontSize * ratio).toBeCloseTo(0.04 * FULL_SIZE.width);
    expect(text.allowFontScaling).toBe(false);
    expect(stagedImage().props.allowDownscaling).toBe(false);

    await display(photos[0]);
    await handedOver();
    const { width, height, exif } = await sharp(sharedBytes()).metadata();
    expect({ width, height, exif }).toEqual(FULL_SIZE);
    expect(cachedFiles()).toHaveLength(1);
  },
);

test('each photo is captured on a fresh stage, and only once it is displayed', async () => {
  const { photos } = await startWatermarked(['Lips', 'Neck']);
  await display(photos[0]);
  await staged(photos[1]);
  act(() => stagedView().props.onLayout());
  for (let frame = 0; frame < 3; frame++) await act(() => new Promise(requestAnimationFrame));
  expect(captureRef).toHaveBeenCalledTimes(1);

  act(() => stagedImage().props.onDisplay());
  await handedOver();
  expect(captureRef).toHaveBeenCalledTimes(2);
});

test('a blank capture stops the export', async () => {
  const blank = sharp({ create: { ...FULL_SIZE, channels: 3, background: 'white' } });
  captureRef.mockResolvedValue((await blank.jpeg().toBuffer()).toString('base64'));
  const { photos, logs } = await startWatermarked(['Lips']);
  await display(photos[0]);
  await screen.findByText(/watermark couldn’t be drawn on Lips/, {}, PATIENTLY);
  expect([shareAsync.mock.calls, cachedFiles(), await logs()]).toEqual([[], [], []]);
});

test('a lock while preparing abandons the export, even if the same person unlocks', async () => {
  const { photos, logs } = await startWatermarked(['Lips']);
  await staged(photos[0]);
  expect(cachedFiles()).toHaveLength(1);
  await systemReports('background', 'active');
  await enterPin();
  expect([shareAsync.mock.calls, cachedFiles(), await logs()]).toEqual([[], [], []]);
});
