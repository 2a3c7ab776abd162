import type { Test } from 'supertest';
import { describe, expect } from 'vitest';
import { createBusiness } from '../../../dev/factories/businesses.js';
import { createThread } from '../../../dev/factories/community.js';
import type { Client } from '../../support/client.js';
import { test as baseTest } from '../../support/fixtures.js';

interface TextField {
  postType: string;
  fieldName: string;
  maxLength: number;
  sendRequest: (client: Client, text: string, threadId: string) => Test;
}

const thread = { category: 'values', title: 'A title', body: 'A body' };

const textFields: TextField[] = [
  {
    postType: 'thread',
    fieldName: 'title',
    maxLength: 120,
    sendRequest: (client, title) => client.post('/threads').send({ ...thread, title }),
  },
  {
    postType: 'thread',
    fieldName: 'body',
    maxLength: 5_000,
    sendRequest: (client, body) => client.post('/threads').send({ ...thread, body }),
  },
  {
    postType: 'comment',
    fieldName: 'body',
    maxLength: 2_000,
    sendRequest: (client, body, threadId) =>
      client.post(`/threads/${threadId}/comments`).send({ body }),
  },
  {
    postType: 'story',
    fieldName: 'text',
    maxLength: 1_000,
    sendRequest: (client, text) => client.post('/stories').field('text', text),
  },
];

describe.for(textFields)('$postType $fieldName', ({ fieldName, maxLength, sendRequest }) => {
  const test = baseTest.extend<{ postText: (text: string) => Test }>({
    postText: async ({ pool, createClient }, use) => {
      const { owner } = await createBusiness(pool);
      const { id } = await createThread(pool);
      await use((text) => sendRequest(createClient(owner), text, id));
    },
  });

  test('emoji, right-to-left script, HTML and quotes are stored unchanged', async ({
    postText,
  }) => {
    const text = `👨‍👩‍👧 ساعة שעון e\u0301 <b>&amp;</b> "it's" \\ $1`;

    const { body } = await postText(text).expect(201);

    expect(body[fieldName]).toBe(text);
  });

  test('one word of the maximum length in code points is stored unchanged', async ({
    postText,
  }) => {
    const text = '💎'.repeat(maxLength);

    const { body } = await postText(text).expect(201);

    expect(body[fieldName]).toBe(text);
  });

  test.for([
    ['one character too many', 'x'.repeat(maxLength + 1)],
    ['only whitespace', ' \n\t\u00a0\u3000 '],
    ['only zero-width characters', '\u200b'.repeat(5)],
  ])('text with %s is refused', async ([, text], { postText }) => {
    const { body } = await postText(text).expect(400);

    expect(body.error.fieldErrors).toHaveProperty(fieldName);
  });
});
