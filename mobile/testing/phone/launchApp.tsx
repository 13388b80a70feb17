import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/app/App';
import { device } from '@/platform/device';
import { useSignInStore } from '@/stores/signIn';

import { OWNER_PIN, localClinic } from '../localClinic';

const appStateListeners = new Set<{ type: string; listener: (state) => void }>();

afterEach(() => act(() => useSignInStore.getState().session?.stop()));

export async function tap(...names) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name }, { timeout: 20_000 });
    await act(async () => fireEvent.press(button));
  }
}

export const enterPin = () => tap(...OWNER_PIN);

/** Plays what the system reports: an app state, or Android's `blur` and `focus`. */
export async function systemReports(...events) {
  for (const event of events) {
    const type = event === 'blur' || event === 'focus' ? event : 'change';
    if (type === 'change') AppState.currentState = event;
    await act(async () =>
      [...appStateListeners].forEach((each) => each.type === type && each.listener(event)),
    );
  }
}

/** Starts the whole app at its lock screen. `prepare` may add to the clinic first. */
export async function launchApp(prepare = async (_clinic) => undefined) {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    const entry = { type, listener };
    appStateListeners.add(entry);
    return { remove: () => appStateListeners.delete(entry) };
  });
  const clinic = await localClinic(device);
  await prepare(clinic);
  render(<App />);
  await screen.findByText(/Enter the PIN/, {}, { timeout: 20_000 });
  await systemReports('active');
  return { ...clinic, workspace: useSignInStore.getState().session.workspace };
}
