import { expect, type Page } from '@playwright/test';
import { createComment, createThread } from '../../server/dev/factories/community.js';
import {
  chooseOption,
  fillFields,
  getButton,
  getField,
  getHeading,
  getText,
  pressButton,
  pressButtons,
  selectTab,
} from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { openProfileRow, scrollUntilVisible } from '../support/flows.js';
import { dropNextResponse, interceptRequest, SERVER_ERROR } from '../support/network.js';

const THREAD_TITLE = 'Which strap suits a field watch?';
const THREAD_CARD = /^Which strap suits/;

async function openThread(page: Page, name = THREAD_CARD) {
  await selectTab(page, 'Community');
  await pressButton(page, name);
}

async function postThread(page: Page, body: string) {
  await selectTab(page, 'Community');
  await pressButton(page, 'New thread');
  await fillFields(page, { Title: THREAD_TITLE, Message: body });
  await pressButton(page, 'Post thread');
}

async function blockThreadAuthor(page: Page, authorName: string) {
  await selectTab(page, 'Community');
  await pressButtons(page, `Options for thread by ${authorName}`, /^Block Hide/, 'Block');
}

test('acceptance 8: the threads of a blocked account vanish without a refresh', async ({
  openApp,
}) => {
  const page = await openApp({ account: 'member' });

  await blockThreadAuthor(page, 'tropic_dial');

  await expect(getText(page, /^tropic_dial is blocked/)).toBeVisible();
  await expect(getButton(page, /^Options for thread/)).toBeVisible();
  await expect(getButton(page, 'Options for thread by tropic_dial')).toBeHidden();
});

test('a block applies at once and rolls back when the request fails', async ({ openApp }) => {
  const page = await openApp({ account: 'member' });
  const route = await interceptRequest(page, '**/blocks/*', () =>
    blockThreadAuthor(page, 'tropic_dial'),
  );
  await getHeading(page, 'Community').waitFor();
  await expect(getButton(page, /^Is this dial refinished/)).toBeHidden();

  await route.fulfill(SERVER_ERROR);

  await expect(getButton(page, /^Is this dial refinished/)).toBeVisible();
});

test('Unblock brings the threads of the account back', async ({ openApp }) => {
  const page = await openApp({ account: 'member' });
  await blockThreadAuthor(page, 'tropic_dial');
  await getText(page, /^tropic_dial is blocked/).waitFor();
  await openProfileRow(page, 'Blocked accounts');

  await pressButtons(page, 'Unblock tropic_dial', 'Back to Profile');

  await selectTab(page, 'Community');
  await expect(getButton(page, /^Is this dial refinished/)).toBeVisible();
});

test('acceptance 9: a comment reported by three users is hidden for a fourth', async ({
  database,
  openApp,
}) => {
  const thread = await createThread(database, { title: THREAD_TITLE });
  await createComment(database, { thread });

  for (const account of ['owner', 'dealer', 'applicant']) {
    const reporterPage = await openApp({ account });
    await openThread(reporterPage);
    await pressButtons(reporterPage, /^Options for comment/, /^Report/);
    await chooseOption(reporterPage, 'Spam');
    await pressButton(reporterPage, 'Send report');
    await getText(reporterPage, /^Thank you/).waitFor();
  }

  const page = await openApp({ account: 'member' });
  await openThread(page);
  await expect(getHeading(page, 'No comments yet')).toBeVisible();
});

const unusualBodies = {
  'emoji, right-to-left script, HTML and quotes': `👨‍👩‍👧 ساعة جميلة שעון <b>bold</b> &amp; "double" 'single' \\ %_`,
  'one word of 5,000 characters': 'W'.repeat(5_000),
  '5,000 characters outside the Basic Multilingual Plane': '😀'.repeat(5_000),
};

for (const [description, body] of Object.entries(unusualBodies)) {
  test(`a thread with ${description} is shown unchanged within the screen width`, async ({
    openApp,
  }) => {
    const page = await openApp({ account: 'member' });

    await postThread(page, body);

    await getHeading(page, THREAD_TITLE).waitFor();
    const { x, width } = (await getText(page, body).boundingBox())!;
    expect(x + width).toBeLessThanOrEqual(page.viewportSize()!.width);
  });
}

test('a whitespace-only message is refused', async ({ openApp }) => {
  const page = await openApp({ account: 'member' });

  await postThread(page, ' \n\t ');

  await expect(getText(page, 'Enter the message.')).toBeVisible();
});

test('a comment sent again after a lost response is posted once', async ({ database, openApp }) => {
  await createThread(database, { title: THREAD_TITLE });
  const page = await openApp({ account: 'member' });
  await openThread(page);
  await getHeading(page, 'No comments yet').waitFor();
  await dropNextResponse(page, '**/comments');
  await fillFields(page, { Comment: 'Olive canvas.' });
  await pressButton(page, 'Post comment');
  await getText(page, /^Needs connection/).waitFor();

  await pressButton(page, 'Post comment');

  await expect(getField(page, 'Comment')).toBeEmpty();
  await expect(getText(page, 'Olive canvas.')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, THREAD_CARD)).toHaveAccessibleName(/, 1 comment$/);
});

test('a deleted thread leaves the forum', async ({ openApp }) => {
  const page = await openApp({ account: 'member' });
  await postThread(page, 'Leather or canvas?');
  await getHeading(page, THREAD_TITLE).waitFor();

  await pressButtons(page, 'Options for thread by Noor Haddad', 'Delete thread', 'Delete');

  await expect(getButton(page, /^Is this dial refinished/)).toBeVisible();
  await expect(getButton(page, THREAD_CARD)).toBeHidden();
});

test('scrolling a thread loads its later comments', async ({ openApp }) => {
  const page = await openApp();
  await openThread(page, /^Is this dial refinished/);
  const lastComment = getText(page, /Thanks, all\.$/);

  await scrollUntilVisible(page.getByRole('button', { name: 'Options for comment' }), lastComment);

  await expect(lastComment).toBeVisible();
});
