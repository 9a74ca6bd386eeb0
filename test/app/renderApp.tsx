import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, RefreshControl } from 'react-native';
import App from '../../App';
import { DEVICE_KEYS } from '../../services/storage';
import { tokensFor } from './members';
import { memoryDevice } from './memoryDevice';
import { API_URL, pageOf, refusal, scriptApi } from './scriptedApi';

/** Launches the real app against a scripted API: for a guest, or signed in to `account`. */
export async function renderApp({ account, responses, device = memoryDevice(), adSlot } = {}) {
  const api = scriptApi({
    'GET /me': account,
    'GET /banners': pageOf(),
    'GET /perfumes/trending': pageOf(),
    'GET /me/recommendations': refusal('test_required'),
    ...responses,
  });
  await AsyncStorage.setItem(DEVICE_KEYS.language, 'en');
  if (account) {
    await AsyncStorage.setItem(DEVICE_KEYS.launched, 'true');
    await device.tokenStore.write(tokensFor(account));
  }

  async function launchApp() {
    device.hideSplash.mockClear();
    render(<App apiUrl={API_URL} device={device} adSlot={adSlot} />);
    await waitFor(() => expect(device.hideSplash).toHaveBeenCalled());
  }

  await launchApp();
  return {
    api,
    device,
    async relaunchApp() {
      screen.unmount();
      // Simulates process exit: a throttled cache write must not run during the next launch.
      jest.clearAllTimers();
      await launchApp();
    },
  };
}

export const advanceTimers = milliseconds => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await advanceTimers(1);
}

export async function fill(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await advanceTimers(1);
}

export async function pressAndroidBack() {
  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
  await act(async () => handleBackPress());
}

export async function setAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach(listener => listener(state)));
  await advanceTimers(1);
}

/** Null is a phone's "unknown" state. */
export const setConnected = isConnected =>
  act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));

export const storedText = async () =>
  JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));

export async function openSettings() {
  await pressControl('Profile', 'tab');
  await pressControl('Settings');
}
