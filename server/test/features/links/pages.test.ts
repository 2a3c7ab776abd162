import { describe, expect } from 'vitest';
import { createBusiness } from '../../../dev/factories/businesses.js';
import { createStolenWatch, createVerifiedWatch } from '../../../dev/factories/watches.js';
import { reportTheft } from '../../support/api-actions.js';
import type { Client } from '../../support/client.js';
import { test } from '../../support/role-fixtures.js';

const MARKUP = '"><script>alert(1)</script>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;';

async function getPage(client: Client, path: string, expectedStatus = 200) {
  const { text } = await client
    .get(path)
    .accept('text/html')
    .expect(expectedStatus)
    .expect('Content-Type', /text\/html/);
  return text;
}

function getHeading(page: string) {
  return /<h1>(.*)<\/h1>/.exec(page)?.[1];
}

describe('GET /c/:code', () => {
  test('a verified watch reads "Registered, not reported", with its masked serial', async ({
    pool,
    visitor,
  }) => {
    const { code } = await createVerifiedWatch(pool, { serial: 'AB1234CD' });

    const page = await getPage(visitor, `/c/${code}`);

    expect(getHeading(page)).toBe('Registered, not reported');
    expect(page).toContain('AB••••CD');
  });

  test('the status is live', async ({ pool, user, member, visitor }) => {
    const watch = await createVerifiedWatch(pool, { owner: user });
    await getPage(visitor, `/c/${watch.code}`);

    await reportTheft(member, watch).expect(200);

    expect(getHeading(await getPage(visitor, `/c/${watch.code}`))).toBe('Reported stolen');
  });

  test('a stolen watch shows the date, the region and the police advice', async ({
    pool,
    visitor,
  }) => {
    const { code } = await createStolenWatch(pool, { stolenOn: '2025-01-06', region: 'Lyon' });

    expect(await getPage(visitor, `/c/${code}`)).toMatch(/6 Jan 2025.*Lyon.*police/s);
  });

  test('a revoked certificate says that it is no longer valid', async ({
    pool,
    user,
    member,
    visitor,
  }) => {
    const watch = await createVerifiedWatch(pool, { owner: user });
    await member.delete(`/watches/${watch.id}`).expect(204);

    expect(await getPage(visitor, `/c/${watch.code}`)).toMatch(
      /<h1>No record.*This certificate is no longer valid/s,
    );
  });

  test('an unknown code says that no record is not proof', async ({ visitor }) => {
    expect(await getPage(visitor, '/c/K7M2X9QRT4')).toMatch(/<h1>No record.*not proof/s);
  });

  test('a malformed code gives an error page, not a result', async ({ visitor }) => {
    expect(await getPage(visitor, '/c/K7M2', 400)).toContain('This page is not a result');
  });

  test('the page links to the certificate in the app', async ({ visitor }) => {
    expect(await getPage(visitor, '/c/k7m2x-9qrt4')).toContain('href="lugmark://c/K7M2X9QRT4"');
  });

  test('the owner’s text is escaped, and the page has no script', async ({ pool, visitor }) => {
    const { code } = await createStolenWatch(pool, {
      brand: MARKUP,
      model: MARKUP,
      region: MARKUP,
    });

    const page = await getPage(visitor, `/c/${code}`);

    expect(page).toContain(ESCAPED_MARKUP);
    expect(page).not.toContain('<script');
  });
});

describe('GET /b/:id', () => {
  test('the page links to the business in the app', async ({ pool, visitor }) => {
    const { id } = await createBusiness(pool);

    expect(await getPage(visitor, `/b/${id}`)).toContain(`href="lugmark://b/${id}"`);
  });

  test('the website is shown as its host name', async ({ pool, visitor }) => {
    const { id } = await createBusiness(pool, { website: 'https://www.hartwell.example/shop' });

    expect(await getPage(visitor, `/b/${id}`)).toContain('>hartwell.example</a>');
  });

  test('the business’s text is escaped, and the page has no script', async ({ pool, visitor }) => {
    const { id } = await createBusiness(pool, {
      name: MARKUP,
      city: MARKUP,
      description: MARKUP,
      brands: [MARKUP],
      website: `https://hartwell.example/${MARKUP}`,
    });

    const page = await getPage(visitor, `/b/${id}`);

    expect(getHeading(page)).toBe(ESCAPED_MARKUP);
    expect(page).not.toContain('<script');
  });
});

test('the page of a code that was never issued says so', async ({ visitor }) => {
  const { text } = await visitor.get('/c/ZZZZZZZZZZ');

  expect(text).toContain('We never issued this certificate code');
});
