import { addEventListener, type NetInfoState } from '@react-native-community/netinfo';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import { setApiReachable } from './apiStub';
import { dispatchEvent } from './interactions';

function buildNetInfoState(isOnline: boolean): NetInfoState {
  return { isConnected: isOnline, isInternetReachable: isOnline } as NetInfoState;
}

/** NetInfo reports the current state to each new listener. */
export function setInitialConnectivity(isOnline: boolean): void {
  setApiReachable(isOnline);
  jest.mocked(addEventListener).mockImplementation((listener) => {
    listener(buildNetInfoState(isOnline));
    return () => undefined;
  });
}

export function changeConnectivity({ isOnline }: { isOnline: boolean }): Promise<void> {
  setApiReachable(isOnline);
  return dispatchEvent(() => {
    for (const [listener] of jest.mocked(addEventListener).mock.calls)
      listener(buildNetInfoState(isOnline));
  });
}

export function changeAppState(state: AppStateStatus): Promise<void> {
  return dispatchEvent(() => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === 'change') listener(state);
    }
  });
}

/** React Native reports the launch link after `delayMs`, and expo-linking reports it at once. */
export function setInitialUrl(url: string | null, delayMs: number): void {
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementation(() => new Promise((resolve) => setTimeout(() => resolve(url), delayMs)));
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest
    .mocked(clearInitialURL)
    .mockImplementation(() => jest.mocked(getLinkingURL).mockReturnValue(null));
}
