import supertest from 'supertest';

export type Client = ReturnType<typeof createServerClient>;

/** An HTTP client for `server`: a visitor, or signed in as `user`. */
export function createServerClient(server: { url: string }, user?: { token: string }) {
  const client = supertest.agent(server.url);
  return user ? client.auth(user.token, { type: 'bearer' }) : client;
}
