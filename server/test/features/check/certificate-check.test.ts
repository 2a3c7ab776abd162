import { describe, expect } from 'vitest';
import {
  createRecoveredWatch,
  createStolenWatch,
  createVerifiedWatch,
  createWatch,
} from '../../../dev/factories/watches.js';
import { checkCode } from '../../support/api-reads.js';
import { test } from '../../support/role-fixtures.js';

const watchFactories = {
  draft: createWatch,
  verified: createVerifiedWatch,
  recovered: createRecoveredWatch,
  stolen: createStolenWatch,
};

describe('GET /check by code', () => {
  test.for([
    ['verified', 'registered'],
    ['recovered', 'registered'],
    ['stolen', 'stolen'],
  ] as const)(
    'the valid certificate of a %s watch gives %s',
    async ([status, result], { pool, visitor }) => {
      const { code } = await watchFactories[status](pool, { serial: 'AB1234CD' });

      expect(await checkCode(visitor, code)).toMatchObject({
        result,
        watch: { brand: 'Omega', model: 'Seamaster', serialMasked: 'AB••••CD' },
        certificate: { code, issuedAt: expect.any(String), revoked: false },
      });
    },
  );

  test('a pasted link in lower case finds the certificate', async ({ pool, visitor }) => {
    const { code } = await createVerifiedWatch(pool);

    const check = await checkCode(visitor, `https://lugmark.test/c/${code.toLowerCase()}`);

    expect(check.certificate.code).toBe(code);
  });

  test('an unknown code gives no_record', async ({ visitor }) => {
    expect(await checkCode(visitor, 'K7M2X9QRT4')).toMatchObject({
      result: 'no_record',
      certificate: null,
    });
  });
});

describe('a revoked certificate', () => {
  test.for([
    ['draft', 'no_record'],
    ['verified', 'no_record'],
    ['stolen', 'stolen'],
  ] as const)(
    'whose serial is now a %s watch gives %s',
    async ([status, result], { pool, user, member, visitor }) => {
      const { id, code, serial } = await createVerifiedWatch(pool, { owner: user });
      await member.delete(`/watches/${id}`).expect(204);
      await watchFactories[status](pool, { serial });

      expect(await checkCode(visitor, code)).toMatchObject({
        result,
        certificate: { revoked: true },
      });
    },
  );

  test('gives no_record even with its own serial', async ({ pool, moderator, visitor }) => {
    const { id, code, serial } = await createVerifiedWatch(pool);
    await moderator
      .post(`/moderation/watches/${id}/revoke`)
      .send({ reason: 'Forged.' })
      .expect(204);
    await createVerifiedWatch(pool, { serial });

    expect(await checkCode(visitor, code, serial)).toMatchObject({
      result: 'no_record',
      isSerialMatch: true,
    });
  });
});

describe('GET /check by code and serial', () => {
  test.for([
    ['verified', 'registered'],
    ['stolen', 'stolen'],
  ] as const)(
    'the matching serial of a %s watch gives %s',
    async ([status, result], { pool, visitor }) => {
      const { code } = await watchFactories[status](pool, { serial: 'AB1234CD' });

      expect(await checkCode(visitor, code, 'ab-12 34cd')).toMatchObject({
        result,
        isSerialMatch: true,
      });
    },
  );

  test.for([
    ['verified', 'draft', 'no_record', null],
    ['verified', 'verified', 'no_record', null],
    ['verified', 'stolen', 'stolen', 'serial'],
    ['stolen', 'verified', 'stolen', 'certificate'],
    ['stolen', 'stolen', 'stolen', 'both'],
  ] as const)(
    'a %s watch’s code with another %s watch’s serial gives %s, subject %s',
    async ([certificateStatus, serialStatus, result, stolenSubject], { pool, visitor }) => {
      const { code } = await watchFactories[certificateStatus](pool);
      const { serial } = await watchFactories[serialStatus](pool);

      expect(await checkCode(visitor, code, serial)).toMatchObject({
        result,
        stolenSubject,
        isSerialMatch: false,
      });
    },
  );

  test('the typed serial is looked up under the certificate’s brand only', async ({
    pool,
    visitor,
  }) => {
    const { code } = await createVerifiedWatch(pool, { brand: 'Omega' });
    const { serial } = await createStolenWatch(pool, { brand: 'Rolex' });

    expect(await checkCode(visitor, code, serial)).toMatchObject({ result: 'no_record' });
  });

  test('a mismatch that resembles a stolen serial sets the warning', async ({ pool, visitor }) => {
    const { code } = await createVerifiedWatch(pool);
    await createStolenWatch(pool, { serial: '510148' });

    expect(await checkCode(visitor, code, '51OI48')).toMatchObject({
      hasSimilarStolenSerial: true,
    });
  });
});
