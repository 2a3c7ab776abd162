import type { Response } from 'supertest';
import { describe, expect } from 'vitest';
import { createUser, type FactoryUser } from '../../dev/factories/users.js';
import { createStolenWatch, createVerifiedWatch } from '../../dev/factories/watches.js';
import { test } from '../http/fixtures.js';
import { getOperation, operations, sendRequest } from '../http/operations.js';
import { NEW_PASSWORD } from '../http/requests/accounts.js';
import { REG_NUMBER } from '../http/requests/businesses.js';
import { prepareRequest } from '../http/requests/index.js';
import { getOwnerSerial, POLICE_REF } from '../http/requests/watches.js';
import { subscribeToLedger } from '../reliability/ledger-subscription.js';
import { sendTheftReport } from '../reliability/requests.js';
import { waitUntil } from '../reliability/wait-until.js';
import { createServerClient } from '../support/client.js';
import type { TestServer } from '../support/test-server.js';

/** Ends the e-mail address of every test user. */
const EMAIL_SUFFIX = '@lugmark.test';

function createOwner(server: TestServer) {
  return createUser(server.dependencies.pool, { displayName: 'Philippa Quennell' });
}

async function createOwnWatch(server: TestServer, insertWatch = createVerifiedWatch) {
  const owner = await createOwner(server);
  const options = { owner, serial: getOwnerSerial(owner), policeRef: POLICE_REF };
  return insertWatch(server.dependencies.pool, options);
}

/** Returns the private values of `owner`, and the `otherSecrets`, that occur in `text`. */
function findLeaks(text: string, owner: FactoryUser, ...otherSecrets: string[]) {
  const { id, email, displayName, password, token } = owner;
  const secrets = [
    id,
    email,
    displayName,
    password,
    token,
    getOwnerSerial(owner),
    POLICE_REF,
    REG_NUMBER,
    '$argon2',
    ...otherSecrets,
  ];
  return secrets.filter((secret) => text.toLowerCase().includes(secret.toLowerCase()));
}

function serializeResponse({ headers, text }: Response) {
  return `${JSON.stringify(headers)}\n${text}`;
}

describe('responses', () => {
  test.for(operations.filter(({ method }) => method === 'get'))(
    '$operationId shows no private value to a visitor or another member',
    async (operation, { sharedServer }) => {
      const owner = await createOwner(sharedServer);
      const { input } = await prepareRequest(sharedServer, operation, owner);

      for (const caller of [undefined, await createUser(sharedServer.dependencies.pool)]) {
        const response = await sendRequest(sharedServer, operation, input, caller);

        const text = serializeResponse(response).replace(caller?.email ?? '', '');
        expect(findLeaks(text, owner, EMAIL_SUFFIX)).toEqual([]);
      }
    },
  );

  test.for([
    { status: 'verified', insertWatch: createVerifiedWatch },
    { status: 'stolen', insertWatch: createStolenWatch },
  ])(
    'no lookup of a $status watch shows a private value',
    async ({ insertWatch }, { sharedServer }) => {
      const { id, owner, code, serial } = await createOwnWatch(sharedServer, insertWatch);

      for (const path of [
        `/check?brand=Omega&serial=${serial}`,
        `/check?brand=Omega&serial=0${serial}`,
        `/check?code=${code}`,
        `/check?code=${code}&serial=${serial}`,
        `/check?code=${code}&serial=AB1234CD`,
        `/c/${code}`,
        '/ledger',
      ]) {
        const response = await createServerClient(sharedServer).get(path).expect(200);

        expect(findLeaks(serializeResponse(response), owner, id), path).toEqual([]);
      }
    },
  );

  test.for(['listWatchReviews', 'getWatchReview', 'compareProofSerial'])(
    '%s shows a moderator neither the owner nor the serial',
    async (operationId, { server }) => {
      const operation = getOperation(operationId);
      const { input, owner, user } = await prepareRequest(
        server,
        operation,
        await createOwner(server),
      );

      const response = await sendRequest(server, operation, input, user).expect(200);

      expect(findLeaks(serializeResponse(response), owner)).toEqual([]);
    },
  );

  test.for(['json', 'html'])(
    'an error in %s does not repeat the serial',
    async (mediaType, { sharedServer }) => {
      const { owner, serial } = await createOwnWatch(sharedServer);
      const client = createServerClient(sharedServer, owner).accept(mediaType);

      const responses = await Promise.all([
        client.get(`/check?serial=${serial}`).expect(400),
        client.get(`/check?brand=Omega&serial=${serial}?`).expect(400),
        client.get(`/c/${serial}`).expect(400),
        client.get(`/c/${serial}%E0`).expect(400),
        client.get(`/${serial}`).expect(404),
        client.post('/watches').type('json').send(`{"serial":x${serial}}`).expect(400),
        client.post('/watches').send({ brand: 'Omega', model: serial, serial }).expect(400),
        client.post('/watches').send({ brand: 'Omega', model: 'Seamaster', serial }).expect(409),
      ]);

      expect(findLeaks(responses.map(serializeResponse).join(), owner)).toEqual([]);
    },
  );
});

describe('broadcasts', () => {
  test('ledger events hold no private value', async ({ server, createClient }) => {
    const watch = await createOwnWatch(server);
    const subscription = await subscribeToLedger(server);

    await sendTheftReport(server, watch, POLICE_REF).expect(200);
    await createClient(watch.owner).post(`/watches/${watch.id}/recovered`).expect(200);
    await subscription.waitForEvent('closed');

    expect(
      findLeaks(JSON.stringify(subscription.events), watch.owner, watch.id, watch.code),
    ).toEqual([]);
  });

  test('a push holds no private value', async ({ pool, server }) => {
    await createUser(pool, { pushOptIn: true });
    const watch = await createOwnWatch(server);

    await sendTheftReport(server, watch, POLICE_REF).expect(200);
    await server.runPendingJobs();

    const [{ payload }] = server.pushService.sends;
    expect(findLeaks(JSON.stringify(payload), watch.owner, watch.id, watch.code)).toEqual([]);
  });
});

describe('log lines', () => {
  test('no request or job logs a private value, even at debug level', async ({ startServer }) => {
    const server = await startServer({ variables: { LOG_LEVEL: 'debug' } });
    const owners: FactoryUser[] = [];

    for (const operation of operations) {
      const { input, owner, user } = await prepareRequest(
        server,
        operation,
        await createOwner(server),
      );
      await sendRequest(server, operation, input, user);
      owners.push(owner);
    }
    await server.runPendingJobs();

    const logText = server.logLines.join();
    expect(logText).toContain('/watches/:id/stolen');
    expect(owners.flatMap((owner) => findLeaks(logText, owner, NEW_PASSWORD))).toEqual([]);
  });

  test('a certificate page is logged without its code', async ({ server, visitor }) => {
    const { code } = await createOwnWatch(server);

    await visitor.get(`/c/${code}`).expect(200);

    expect(await waitUntil(() => server.logLines.join())).not.toContain(code);
  });

  test('a database error is reported without its row', async ({ pool, server, createClient }) => {
    const owner = await createOwner(server);
    // PostgreSQL puts the whole failing row into the error's `detail`.
    await pool.query(`ALTER TABLE watches ADD CONSTRAINT failing_model CHECK (model <> 'Failing')`);

    const response = await createClient(owner)
      .post('/watches')
      .send({ brand: 'Omega', model: 'Failing', serial: getOwnerSerial(owner) })
      .expect(500);

    expect(server.logLines.join()).toContain('failing_model');
    expect(findLeaks(server.logLines.join() + response.text, owner)).toEqual([]);
  });
});
