import type { FactoryWatch } from '../../dev/factories/watches.js';
import { reportTheft } from '../support/api-actions.js';
import { createServerClient } from '../support/client.js';

export function sendTheftReport(server: { url: string }, watch: FactoryWatch, policeRef?: string) {
  return reportTheft(createServerClient(server, watch.owner), watch, { policeRef });
}

export function sendCheck(server: { url: string }, { brand, serial }: FactoryWatch) {
  return createServerClient(server).get('/check').query({ brand, serial });
}
