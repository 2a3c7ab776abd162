import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { listFields, replaceField, type Field } from './fields.js';
import { test } from './fixtures.js';
import { operations, sendRequest } from './operations.js';
import { prepareRequest } from './requests/index.js';

const SEED = 20270110;
const RANDOM_RUNS_PER_FIELD = 4;

const ID = '3f0c1b7e-9a52-4d1c-8f6e-2b7d5a9c4e10';
const INVALID_VALUES_BY_FORMAT: Record<string, string[]> = {
  uuid: ['1', ID.slice(1), `${ID}' OR '1'='1`],
  date: ['2023-02-29', '2024-13-01', '0000-01-01', '9999-12-31', '01/03/2024'],
  email: ['owner', 'a@lugmark.test\r\nBcc: b@lugmark.test'],
};

const ANY_TEXT = fc.oneof(
  fc.string({ unit: 'binary', minLength: 3 }),
  fc.string({ unit: fc.constantFrom(...`%_\\'"{}$;-& ßﷺ\u0301\u200b`), minLength: 1 }),
);

/** Values that `field` refuses, whatever the rest of the request holds. */
function listInvalidValues({ location, schema, isJson, isRequired }: Field) {
  const values: unknown[] = [
    'valid\0text',
    ...(INVALID_VALUES_BY_FORMAT[schema.format ?? ''] ?? []),
  ];
  // Outside JSON, an array is sent as a repeated parameter.
  if (location !== 'params' && schema.type !== 'array') values.push(['1', '2']);
  if (location === 'body' && isRequired) values.push(undefined);
  if (isJson) values.push('valid\ud800text', 1.5, { length: 8 }, [null]);
  if (schema.maxLength) values.push('x'.repeat(schema.maxLength + 1));
  if (schema.type === 'integer') values.push('-1', '1.5', '1e99');
  return values;
}

function encodeCursor(sortKey: unknown) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

describe.for(operations.filter((operation) => listFields(operation).length > 0))(
  '$operationId',
  (operation) => {
    const fields = listFields(operation);

    test('refuses an invalid field by name', async ({ sharedServer }) => {
      const { input, user } = await prepareRequest(sharedServer, operation);

      for (const field of fields) {
        for (const value of listInvalidValues(field)) {
          const invalidInput = replaceField(input, field, value);
          const { status, body } = await sendRequest(sharedServer, operation, invalidInput, user);

          expect({ status, fieldErrors: body.error?.fieldErrors }, JSON.stringify(value)).toEqual({
            status: 400,
            fieldErrors: { [field.name]: expect.any(String) },
          });
        }
      }
    });

    test('never answers 5xx to a random field value', async ({ sharedServer }) => {
      const { input, user } = await prepareRequest(sharedServer, operation);
      const randomInputs = fields.map((field) =>
        (field.isJson ? fc.oneof(ANY_TEXT, fc.jsonValue()) : ANY_TEXT).map((value) =>
          replaceField(input, field, value),
        ),
      );

      await fc.assert(
        fc.asyncProperty(fc.oneof(...randomInputs), async (randomInput) => {
          const { status } = await sendRequest(sharedServer, operation, randomInput, user);
          expect(status).toBeLessThan(500);
        }),
        { seed: SEED, numRuns: RANDOM_RUNS_PER_FIELD * fields.length },
      );
    });
  },
);

describe('a forged cursor', () => {
  const pagedOperations = operations.filter(({ parameters }) =>
    parameters?.some(({ name }) => name === 'cursor'),
  );
  /** Has the properties of the sort key of every list. */
  const validSortKey = {
    time: '2024-03-01T10:00:00.000Z',
    id: ID,
    key: 'omega',
    searchName: 'hartwell',
    distance: 0,
    itemCount: 1,
    isFollowed: false,
    isHidden: false,
  };
  const sortKeyChanges = [
    { time: '0000-01-01T00:00:00Z' },
    { time: '2023-02-29T00:00:00Z' },
    { time: `2024-03-01T10:00:00.${'1'.repeat(300)}Z` },
    { id: '1' },
    { key: '\0', searchName: '\0' },
    { distance: -(2 ** 31), itemCount: -(2 ** 31) },
    { distance: 2 ** 31, itemCount: 2 ** 63 },
  ];

  test.for(pagedOperations)(
    'never makes $operationId answer 5xx',
    async (operation, { sharedServer }) => {
      const { input, user } = await prepareRequest(sharedServer, operation);

      for (const changes of sortKeyChanges) {
        const query = { ...input.query, cursor: encodeCursor({ ...validSortKey, ...changes }) };
        const { status } = await sendRequest(sharedServer, operation, { ...input, query }, user);

        expect([200, 400], JSON.stringify(changes)).toContain(status);
      }
    },
  );
});
