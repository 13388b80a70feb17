import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { DeviceMotion } from 'expo-sensors';
import { Linking, Platform } from 'react-native';
import sharp from 'sharp';

import { CAPTURE_TIMEOUT_MS } from '@/services/photos/shots';
import { camera, resetCamera } from '@/testing/phone/camera';
import { File, Paths, disk, files } from '@/testing/phone/fileSystem';
import { saves, unreleased } from '@/testing/phone/imageManipulator';
import { enterPin, launchApp, systemReports, tap } from '@/testing/phone/launchApp';

jest.mock('expo-camera', () => jest.requireActual('@/testing/phone/camera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@/testing/phone/imageManipulator'));
jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval() {}, addListener: jest.fn(() => ({ remove() {} })) },
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));
// Jest lays nothing out.
jest.mock('@/components/Measured', () => ({
  Measured: ({ children }) => children({ width: 390, height: 560 }),
}));

const PATIENTLY = { timeout: 20_000 };

/** Grey, with a white top-left quarter and a location. */
function scene(width, height, exifOrientation = 1) {
  const plain = (width, height, background) => ({
    create: { width, height, channels: 3, background },
  });
  return sharp(plain(width, height, '#444'))
    .composite([{ input: plain(width / 2, height / 2, '#fff'), left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: exifOrientation })
    .jpeg()
    .toBuffer();
}

async function whiteCorner(jpeg) {
  const quarters = [
    ...(await sharp(jpeg).resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer()),
  ];
  return ['top left', 'top right', 'bottom left', 'bottom right'][
    quarters.indexOf(Math.max(...quarters))
  ];
}

const inCache = () => [...files.keys()].filter((uri) => uri.startsWith(Paths.cache.uri));
const see = (text) => screen.findByText(text, {}, PATIENTLY);
const button = (name) => screen.findByRole('button', { name }, PATIENTLY);

async function openCamera() {
  const { workspace, patientId } = await launchApp();
  await enterPin();
  await tap(/Maya Lindqvist/, 'New visit');
  const photos = async () => (await workspace.records.chart(patientId)).photos;

  async function accept() {
    await tap('Accept');
    await button('Take photo');
    const photo = (await photos()).at(-1);
    const read = async (key) => Buffer.from(await workspace.media.bytes(key));
    return { photo, jpeg: await read(photo.mediaKey), thumbnail: await read(photo.thumbKey) };
  }
  return { photos, accept };
}

beforeEach(async () => {
  resetCamera().scene = await scene(480, 640);
  disk.full = false;
});

test.each([
  ['a 12 MP capture', [3024, 4032], [1536, 2048], 'top left'],
  ['a capture whose rotation is only a tag', [4032, 3024, 6], [1536, 2048], 'top right'],
  ['an uncropped 16:9 capture', [1080, 1920], [1080, 1440], 'top left'],
  ['a small capture', [480, 640], [480, 640], 'top left'],
])(
  '%s is saved at 3:4, never enlarged, with no location',
  async (_, size, [width, height], corner) => {
    camera.scene = await scene(...size);
    const { accept } = await openCamera();
    await tap('Take photo');
    const { photo, jpeg, thumbnail } = await accept();

    expect(photo).toMatchObject({ area: 'Face front', width, height });
    expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width, height });
    expect((await sharp(jpeg).metadata()).exif).toBeUndefined();
    expect(saves).toContainEqual({ width, height, compress: 0.85 });
    expect(await whiteCorner(jpeg)).toBe(corner);
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 300, height: 400 });
    expect(inCache()).toEqual([]);
    expect(unreleased.size).toBe(0);
  },
);

test('a sideways capture can’t be accepted until it is rotated, either way', async () => {
  camera.scene = await scene(1600, 1200);
  const { accept } = await openCamera();
  await tap('Take photo');
  await see('This came out sideways. Rotate it, or retake.');
  expect(screen.queryByText('Accept')).toBeNull();

  await tap('Rotate');
  const reviewed = async () =>
    (await screen.findByLabelText(/^New photo/, {}, PATIENTLY)).props.source;
  await button('Accept');
  const firstTurn = await reviewed();
  await tap('Turn upside down');
  await waitFor(async () => expect(await reviewed()).not.toEqual(firstTurn), PATIENTLY);

  const { photo, jpeg } = await accept();
  expect(photo).toMatchObject({ width: 1200, height: 1600 });
  expect(await whiteCorner(jpeg)).toBe('bottom left');
  expect(inCache()).toEqual([]);
});

test('a retake, a lock at review and a lock in mid-capture leave no file', async () => {
  const { photos } = await openCamera();
  await tap('Take photo', 'Retake');
  await button('Take photo');
  expect(inCache()).toEqual([]);

  await tap('Take photo');
  await button('Accept');
  expect(inCache()).toHaveLength(2);
  await systemReports('background', 'active');
  expect(inCache()).toEqual([]);

  let finishExposing;
  camera.whileExposing = () => new Promise((resolve) => (finishExposing = resolve));
  await enterPin();
  await tap(/Maya Lindqvist/, 'New visit', 'Take photo');
  await systemReports('background', 'active');
  const developed = saves.length + 2;
  finishExposing();
  await waitFor(() => expect([saves.length, inCache()]).toEqual([developed, []]), PATIENTLY);
  expect(await photos()).toEqual([]);
});

test('what a crash left in the cache is swept at launch', async () => {
  for (const folder of ['Camera', 'ImageManipulator'])
    new File(Paths.cache, folder, 'left.jpg').create({ intermediates: true });
  await launchApp();
  expect(inCache()).toEqual([]);
});

test('on a full disk the photo stays at review, and is saved once when there is room', async () => {
  const { photos, accept } = await openCamera();
  await tap('Take photo');
  await button('Accept');
  disk.full = true;
  await tap('Accept');
  await see(/^Not saved: this device’s storage may be full/);
  expect(await photos()).toEqual([]);

  disk.full = false;
  await accept();
  expect(await photos()).toHaveLength(1);
});

test('a capture that fails or hangs says so, and the next one works', async () => {
  const { photos, accept } = await openCamera();
  camera.whileExposing = () => Promise.reject(new Error('Image could not be captured'));
  await tap('Take photo');
  await see(/^The photo wasn’t taken/);

  let arriveLate;
  camera.whileExposing = () => new Promise((resolve) => (arriveLate = resolve));
  const timers = jest.spyOn(globalThis, 'setTimeout');
  await tap('Take photo', 'Take photo');
  const [timeOut] = timers.mock.calls.findLast(([, delay]) => delay === CAPTURE_TIMEOUT_MS);
  timers.mockRestore();
  await act(async () => timeOut());
  await see(/^The camera didn’t answer/);
  expect(camera.captures).toBe(2);

  arriveLate();
  camera.whileExposing = async () => undefined;
  await tap('Take photo');
  await accept();
  expect(await photos()).toHaveLength(1);
  expect(inCache()).toEqual([]);
});

test('a camera that won’t start can be tried again, with the settings that fix its field', async () => {
  camera.broken = true;
  await openCamera();
  await see('No camera is available');
  expect(await button('Take photo')).toBeDisabled();

  camera.broken = false;
  await tap('Try again');
  expect(await button('Take photo')).toBeEnabled();
  const pictureSize = Platform.OS === 'ios' ? 'Photo' : undefined;
  expect(camera.props).toMatchObject({
    facing: 'back',
    ratio: '4:3',
    zoom: 0,
    pictureSize,
    flash: 'off',
  });

  fireEvent.press(screen.getByRole('switch', { name: 'Flash' }));
  await waitFor(() => expect(camera.props.flash).toBe('on'), PATIENTLY);
});

test('the permission dialog doesn’t lock, and a refusal offers the settings', async () => {
  let answer;
  camera.permission = { granted: false, canAskAgain: true };
  camera.whileAsking = () => new Promise((resolve) => (answer = resolve));
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openCamera();
  await waitFor(() => expect(answer).toBeDefined(), PATIENTLY);
  await systemReports('background');
  answer();
  await systemReports('active');

  await tap('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the level waits for the sensor, and buzzes once on coming level', async () => {
  await openCamera();
  await see('First photo for this area.');
  const [report] = DeviceMotion.addListener.mock.lastCall;
  const lean = (degrees) => {
    const angle = (degrees * Math.PI) / 180;
    const gravity = { x: 9.8 * Math.sin(angle), y: -9.8 * Math.cos(angle), z: 0 };
    act(() => report({ accelerationIncludingGravity: gravity }));
  };
  act(() => report({}));
  expect(screen.queryByLabelText(/^(Level|Tilted)/)).toBeNull();

  impactAsync.mockClear();
  lean(5);
  expect(screen.getByLabelText('Tilted 5° right')).toBeTruthy();
  [0.5, 1.4, 0.2].forEach(lean);
  expect(screen.getByLabelText('Level')).toBeTruthy();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('a photo becomes the next ghost, opens full screen, and joins Compare', async () => {
  const { accept } = await openCamera();
  await tap('Take photo');
  const first = await accept();
  await screen.findByLabelText(/^Ghost: Face front/, {}, PATIENTLY);
  await tap('Take photo');
  expect((await accept()).photo.overlayUsedPhotoId).toBe(first.photo.id);

  await tap('Done', 'Compare');
  const divider = await screen.findByRole('slider', { name: 'Divider' }, PATIENTLY);
  fireEvent(divider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(divider).toHaveAccessibilityValue({ text: '45% of the later photo' });
  const wholePhotos = () => screen.getAllByLabelText(/^Face front, \d/).map(({ props }) => props);
  const privateAndSharp = { cachePolicy: 'memory', allowDownscaling: false };
  await waitFor(
    () => expect(wholePhotos()).toMatchObject([privateAndSharp, privateAndSharp]),
    PATIENTLY,
  );

  await tap('Back');
  fireEvent.press((await screen.findAllByLabelText(/^Face front photo/, {}, PATIENTLY))[0]);
  await button('Change area');
  await waitFor(() => expect(wholePhotos()).toHaveLength(1), PATIENTLY);
  await waitFor(() => expect(inCache()).toEqual([]), PATIENTLY);
});
