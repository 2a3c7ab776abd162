import { randomUUID } from 'node:crypto';
import type { Client } from './client.js';
import { createJpeg } from './images.js';

interface Resource {
  id: string;
}

const jpeg = await createJpeg();

export function uploadProof(client: Client, watch: Resource, file = jpeg) {
  return client
    .post(`/watches/${watch.id}/proofs`)
    .field('kind', 'receipt')
    .attach('file', file, 'proof.jpg');
}

export function uploadDocument(client: Client, business: Resource, kind = 'identity') {
  return client
    .post(`/businesses/${business.id}/documents`)
    .field('kind', kind)
    .attach('file', jpeg, 'document.jpg');
}

export function uploadLogo(client: Client, business: Resource) {
  return client.put(`/businesses/${business.id}/logo`).attach('file', jpeg, 'logo.jpg');
}

export function postStoryWithImage(client: Client) {
  return client
    .post('/stories')
    .field('text', 'New in this week.')
    .attach('file', jpeg, 'story.jpg');
}

/** Uploads a proof, then submits the watch. */
export async function submitWatch(client: Client, watch: Resource) {
  await uploadProof(client, watch).expect(201);
  return client.post(`/watches/${watch.id}/submit`).expect(200);
}

/** Uploads both documents, then submits the application. */
export async function submitApplication(client: Client, business: Resource) {
  await uploadDocument(client, business, 'identity').expect(201);
  await uploadDocument(client, business, 'business').expect(201);
  return client.post(`/businesses/${business.id}/submit`).expect(200);
}

function sendPayment(client: Client, fields: object) {
  const providerRef = randomUUID();
  return client
    .post('/payments')
    .send({ status: 'succeeded', providerRef, receipt: `dev-approved:${providerRef}`, ...fields });
}

export function payForWatch(client: Client, watch: Resource, fields: object = {}) {
  return sendPayment(client, { purpose: 'watch_registration', targetId: watch.id, ...fields });
}

export function payForListing(client: Client, business: Resource, fields: object = {}) {
  return sendPayment(client, { purpose: 'listing', targetId: business.id, ...fields });
}

export function reportTheft(client: Client, watch: Resource, fields: object = {}) {
  return client
    .post(`/watches/${watch.id}/stolen`)
    .send({ stolenOn: '2025-01-06', region: 'Paris, France', ...fields });
}

export function reportTarget(client: Client, target: Resource & { type: string }) {
  return client
    .post('/reports')
    .send({ targetType: target.type, targetId: target.id, reason: 'spam' });
}
