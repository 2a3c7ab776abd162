import { setApiUrl } from '@/app/api/client';
import { connectLedgerSocket } from '@/app/api/ledgerSocket';
import { API_URL } from '../support/factories';
import { FakeWebSocket, getLatestSocket } from '../support/FakeWebSocket';

const listeners = { onOpen: jest.fn(), onClose: jest.fn(), onEvents: jest.fn() };
let disconnectSocket: () => void;

/** Drops the connection and returns the time until the next attempt. */
function measureReconnectDelay(randomValue = 1): number {
  const startTime = Date.now();
  jest.spyOn(Math, 'random').mockReturnValueOnce(randomValue);
  getLatestSocket().emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  setApiUrl(API_URL);
  disconnectSocket = connectLedgerSocket(listeners);
});

test('connects over TLS to the host of the API', () => {
  expect(getLatestSocket().url).toBe('wss://lugmark.test/ledger/events');
});

test('passes on events, but not heartbeats', () => {
  getLatestSocket().emitEvents([]);
  getLatestSocket().emitEvents([{ type: 'resync' }]);

  expect(listeners.onEvents.mock.calls).toEqual([[[{ type: 'resync' }]]]);
});

test('doubles the backoff up to 30 seconds', () => {
  const delays = Array.from({ length: 7 }, () => measureReconnectDelay());

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

test('shortens the backoff by at most half with jitter', () => {
  expect(measureReconnectDelay(0)).toBe(500);
});

test('resets the backoff once a connection opens', () => {
  measureReconnectDelay();
  measureReconnectDelay();

  getLatestSocket().emitOpen();

  expect(measureReconnectDelay()).toBe(1_000);
});

test('replaces a connection that is silent for 70 seconds', () => {
  const silentSocket = getLatestSocket();
  silentSocket.emitOpen();

  jest.advanceTimersByTime(71_000);

  expect(silentSocket.close).toHaveBeenCalled();
  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('keeps a connection that receives heartbeats', () => {
  for (let heartbeatIndex = 0; heartbeatIndex < 10; heartbeatIndex++) {
    jest.advanceTimersByTime(30_000);
    getLatestSocket().emitEvents([]);
  }

  expect(listeners.onClose).not.toHaveBeenCalled();
});

test('cancels a pending reconnection on disconnect', () => {
  getLatestSocket().emitClose();

  disconnectSocket();
  jest.advanceTimersByTime(120_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
