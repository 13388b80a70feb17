import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { Dimensions, Platform } from 'react-native';

import { onActivity } from '@/platform/activity';
import { formToSign, signConsent } from '@/services/consent/signing';
import { saveWork } from '@/services/saveWork';
import { enterPin, launchApp, systemReports, tap } from '@/testing/phone/launchApp';
import { SIGNATURE_PNG, signaturePage } from '@/testing/phone/signaturePage';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const SLOW = { timeout: 20_000 };
const shown = (text) => screen.findByText(text, {}, SLOW);
const tick = (name) => act(async () => fireEvent.press(screen.getByRole('checkbox', { name })));

const draw = (...lengths) =>
  act(async () => {
    lengths.forEach(signaturePage.draw);
    await new Promise((resolve) => setTimeout(resolve));
  });

async function openPad() {
  const clinic = await launchApp();
  await enterPin();
  await tap(/Maya Lindqvist/, /Collect consent/, /clinical photography/, 'Read the form');
  await tick(/Marketing/);
  await tick(/18 or older/);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Printed name'), 'Maya L'));
  await tap('Tap to sign');
  await screen.findByLabelText('Signature pad', {}, SLOW);
  return clinic;
}

test('the pad counts points across strokes, and its picture is stored with the consent', async () => {
  const { workspace, patientId } = await openPad();
  expect(signaturePage.html()).toContain('minDistance: 1,');

  await draw(30);
  await tap('Clear', 'Done');
  await shown('Add your signature.');

  await draw(10, 9, 5);
  await tap('Undo', 'Done');
  await shown(/too short/);

  const heard = jest.fn();
  const stopHearing = onActivity(heard);
  await draw(1);
  stopHearing();
  expect(heard).toHaveBeenCalled();

  await tap('Done');
  await shown('Sign again');
  await tap('Submit');
  await shown('Please hand the device back');
  const { consents } = await workspace.records.chart(patientId);
  expect(consents).toMatchObject([{ scopes: ['clinical', 'marketing'], signedName: 'Maya L' }]);
  const stored = Buffer.from(await workspace.media.bytes(consents[0].signatureKey));
  expect(`data:image/png;base64,${stored.toString('base64')}`).toBe(SIGNATURE_PNG);
}, 180_000);

test('ink that a restarted web view or a rotation wiped no longer counts', async () => {
  await openPad();
  await draw(30);
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await act(async () => signaturePage.kill());
  warn.mockRestore();
  await draw(2);
  await tap('Done');
  await shown(/too short/);

  await draw(30);
  const upright = Dimensions.get('window');
  await act(async () => Dimensions.set({ window: { ...upright, width: 740, height: 360 } }));
  await shown(/Turning the screen cleared the pad/);
  await tap('Done');
  expect(await shown('Add your signature.')).toBeTruthy();
  await act(async () => Dimensions.set({ window: upright }));
}, 180_000);

test('a consent is withdrawn, its export ticked off, and its copy printed', async () => {
  const consentId = randomUUID();
  const { workspace, patientId } = await launchApp(async ({ workspace, patientId, ...clinic }) => {
    const [templateId, staffId] = [clinic.template.id, clinic.owner.id];
    const ink = { strokes: [{ points: Array(20).fill({}) }], image: SIGNATURE_PNG };
    await signConsent(workspace, {
      consentId,
      signing: { patientId, templateId, witnessStaffId: staffId },
      form: formToSign(workspace, templateId),
      answers: { scopes: ['marketing'], adultConfirmed: true, signedName: '<b>Maya</b>', ink },
    });
    const record = {
      id: randomUUID(),
      patientId,
      staffId,
      consentId,
      purpose: 'marketing',
      photoIds: [randomUUID()],
      blockedCount: 0,
      createdAt: clinic.clinic.createdAt,
    };
    await saveWork(workspace, patientId, () => ({ create: [{ type: 'exportLog', record }] }));
  });
  const openTab = async (name) => {
    const tabs = await screen.findAllByRole('tab', { name }, SLOW);
    await act(async () => fireEvent.press(tabs[0]));
  };
  await enterPin();
  await tap(/Maya Lindqvist/);
  await openTab('Exports');
  await shown('1 photo for marketing');
  await openTab('Consent');
  await tap('Withdraw consent');
  const reason = await screen.findByLabelText('Reason', {}, SLOW);
  await act(async () => fireEvent.changeText(reason, 'Asked by phone'));
  await tap('Withdraw', /Mark as taken down/, 'Yes, taken down', /clinical photography/);

  // iOS rejects when its sheet is closed unprinted. Android's sheet sends the app to the background.
  printAsync.mockImplementation(async () => {
    if (Platform.OS === 'ios') throw Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' });
  });
  await tap(/Patient’s copy/);
  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(1), SLOW);
  const [{ html }] = printAsync.mock.calls[0];
  expect(html).toContain('&lt;b&gt;Maya&lt;/b&gt;');
  expect(html).toContain('Asked by phone');
  expect(html.match(/src="[^"]*"/g)).toEqual([`src="${SIGNATURE_PNG}"`]);
  await screen.findByRole('button', { name: /Patient’s copy/, busy: false }, SLOW);
  expect(screen.queryByText(/Something went wrong/)).toBeNull();

  await systemReports('background', 'active');
  await shown(/Enter the PIN/);
  expect(await workspace.records.chart(patientId)).toMatchObject({
    withdrawals: [{ consentId }],
    takedowns: [{ patientId }],
  });
}, 180_000);
