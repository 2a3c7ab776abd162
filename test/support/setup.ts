import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { answerRequest, resetApiStub, unstubbedRoutes } from './apiStub';
import { recordConsoleMessage, takeConsoleMessages } from './consoleMessages';
import { FakeWebSocket } from './FakeWebSocket';

// The app's client copies these defaults when its module loads, so no request leaves the process.
axios.defaults.adapter = answerRequest;
Object.assign(globalThis, { WebSocket: FakeWebSocket });

jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);

beforeEach(async () => {
  // With fake timers, no test depends on the speed of the machine.
  jest.useFakeTimers({ now: new Date(2026, 5, 15, 9, 30) });
  jest.clearAllMocks();
  resetApiStub();
  FakeWebSocket.instances = [];
  await AsyncStorage.clear();
});

afterEach(() => {
  expect(takeConsoleMessages()).toEqual([]);
  expect(unstubbedRoutes).toEqual([]);
});
