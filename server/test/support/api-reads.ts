import type { Client } from './client.js';

/** Returns the JSON of a GET request that must succeed. */
export async function getBody(client: Client, path: string, query: object = {}) {
  const { body } = await client.get(path).query(query).expect(200);
  return body;
}

export function checkSerial(client: Client, { brand, serial }: { brand: string; serial: string }) {
  return getBody(client, '/check', { brand, serial });
}

export function checkCode(client: Client, code: string, serial?: string) {
  return getBody(client, '/check', { code, serial });
}

export function getOwnWatch(client: Client, watch: { id: string }) {
  return getBody(client, `/watches/${watch.id}`);
}

export async function getOwnBusiness(client: Client) {
  const { items } = await getBody(client, '/businesses');
  return items[0];
}

/** Follows `nextCursor` to the last page, and returns the items of all pages. */
export async function listItems(client: Client, path: string, query: object = {}) {
  const items = [];
  let cursor: string | undefined;
  do {
    const page = await getBody(client, path, { ...query, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}

export function getIds(resources: { id: string }[]) {
  return resources.map((resource) => resource.id);
}

export async function listIds(client: Client, path: string, query: object = {}) {
  return getIds(await listItems(client, path, query));
}
