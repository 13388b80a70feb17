import { act, fireEvent, screen } from '@testing-library/react-native';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { BackHandler, Keyboard, Platform, TextInput } from 'react-native';

import { withPermissionDialog } from '@/stores/access';
import { OWNER_PIN } from '@/testing/localClinic';
import { enterPin, launchApp, systemReports, tap } from '@/testing/phone/launchApp';

/** What each platform reports as a system dialog or sheet opens over the app, and as it closes. */
const SYSTEM_DIALOG = Platform.select({
  ios: { opens: ['inactive'], closes: ['active'] },
  android: { opens: ['blur', 'background'], closes: ['active', 'focus'] },
});

const isLocked = () => screen.queryByText(/Enter the PIN/) !== null;
const holdsPatient = () =>
  screen.queryAllByText(/Lindqvist/, { includeHiddenElements: true }).length > 0;
const isCovered = () => screen.queryByLabelText('Screen hidden') !== null;

let backHandlers;
/** Whether the app kept the press. If none does, Android leaves the app. */
const pressBack = () => act(async () => backHandlers.toReversed().some((handler) => handler()));

beforeEach(async () => {
  backHandlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.push(handler);
    return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
  });
  await launchApp();
  await enterPin();
  await tap(/Maya Lindqvist/);
  await screen.findByText('Born 14 Mar 1986');
});

test('the background locks, and takes the patient, an open dialog and the keyboard with it', async () => {
  await tap('Edit', 'Delete patient');
  await screen.findByText('Delete Maya Lindqvist?');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await systemReports('background', 'active');
  expect([isLocked(), holdsPatient()]).toEqual([true, false]);
  expect(dismiss).toHaveBeenCalled();
});

test('the app switcher is protected in the way that this platform allows', () => {
  const ios = Platform.OS === 'ios';
  expect(ios ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync).toHaveBeenCalledWith(
    ...(ios ? [1] : []),
  );
  expect(ios ? preventScreenCaptureAsync : enableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
});

test('the share sheet covers the screen on iOS, and locks it on Android', async () => {
  await systemReports(...SYSTEM_DIALOG.opens);
  expect(isCovered()).toBe(Platform.OS === 'ios');
  await systemReports(...SYSTEM_DIALOG.closes);
  expect([isCovered(), isLocked()]).toEqual([false, Platform.OS === 'android']);
});

test.each([
  [5, false],
  [31, Platform.OS === 'android'], // On iOS the dialog only takes the focus.
])('after %d s in the camera permission dialog, locked is %s', async (seconds, locked) => {
  let answer;
  let asking;
  await act(
    async () =>
      void (asking = withPermissionDialog(() => new Promise((resolve) => (answer = resolve)))),
  );
  await systemReports(...SYSTEM_DIALOG.opens);
  expect(isCovered()).toBe(true);

  const realNow = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + seconds * 1000);
  await act(async () => {
    answer();
    await asking;
  });
  await systemReports(...SYSTEM_DIALOG.closes);
  expect(isLocked()).toBe(locked);

  await systemReports('background', 'active');
  clock.mockRestore();
  expect(isLocked()).toBe(true);
});

test('Back closes a dialog, then a screen, and never leaves the app', async () => {
  await tap('Edit', 'Delete patient');
  await pressBack();
  expect(screen.queryByText('Delete Maya Lindqvist?')).toBeNull();
  expect(screen.getByText('Edit patient')).toBeTruthy();
  for (let presses = 0; presses < 3; presses++) expect(await pressBack()).toBe(true);
  expect(screen.getByLabelText('Search patients')).toBeTruthy();
});

test('Back in patient mode asks for a PIN, however often it is pressed', async () => {
  await tap('Collect consent', /Consent to clinical photography/, 'Read the form');
  for (let presses = 0; presses < 3; presses++) expect(await pressBack()).toBe(true);
  expect(screen.getByText('Staff PIN required')).toBeTruthy();
  expect(holdsPatient()).toBe(false);

  await enterPin();
  expect(await screen.findByText('Born 14 Mar 1986')).toBeTruthy();
});

test('a hardware keyboard enters a PIN', async () => {
  await systemReports('background', 'active');
  for (const text of [' 9', '', ...[...OWNER_PIN].map((digit) => ` ${digit}`)]) {
    await act(async () => fireEvent.changeText(screen.UNSAFE_getByType(TextInput), text));
  }
  expect(await screen.findByLabelText('Search patients')).toBeTruthy();
});
