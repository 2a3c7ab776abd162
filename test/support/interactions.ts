import { act, fireEvent, screen } from '@testing-library/react-native';

const FLUSH_STEP_COUNT = 10;
const FLUSH_STEP_MS = 30;

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A phone rejects text outside <Text>, and the test renderer accepts it. */
function assertTextIsWrapped(node: ReturnType<typeof screen.toJSON>): void {
  for (const { type, children } of [node ?? []].flat()) {
    for (const child of children ?? []) {
      if (typeof child !== 'string') assertTextIsWrapped(child);
      else if (type !== 'Text') throw new Error(`string "${child}" is a child of <${type}>`);
    }
  }
}

/** React renders when an `act` scope ends, so each request that follows a render needs a new step. */
export async function flushUpdates(): Promise<void> {
  for (let step = 0; step < FLUSH_STEP_COUNT; step++) await advanceTime(FLUSH_STEP_MS);
  assertTextIsWrapped(screen.toJSON());
}

/** Runs `emitEvent`, which calls the app's listeners as the OS or the server would. */
export async function dispatchEvent(emitEvent: () => void): Promise<void> {
  await act(async () => emitEvent());
  await flushUpdates();
}

/** Presses, in order, the control with each accessibility label or else each text. */
export async function pressControls(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    fireEvent.press(screen.queryByLabelText(name) ?? screen.getByText(name));
    await flushUpdates();
  }
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Submits the Check form with the brand Omega. */
export async function checkSerial(serial: string): Promise<void> {
  await pressControls('Brand: not chosen', 'Omega');
  await fillField('Serial number', serial);
  await pressControls('Check for free');
}
