import { format } from 'node:util';

const messages: string[] = [];

export function recordConsoleMessage(...parameters: unknown[]): void {
  messages.push(format(...parameters));
}

/** Removes and returns the logged errors and warnings. Any that a test leaves behind fail it. */
export function takeConsoleMessages(): string[] {
  return messages.splice(0);
}
