import { addPhoto } from '../support/actions.js';
import type { Scene } from './scene.js';

const community = { tab: 'Community' };
const stories = [community, { tab: 'Stories' }];
const thread = [community, /^Is this dial/];
const moderation = [{ tab: 'Profile' }, /^Moderation/];
const businessQueue = [...moderation, { tab: 'Businesses' }];
const reportQueue = [...moderation, { tab: 'Reports' }];

const moderatorScenes: Scene[] = [
  { name: 'queue-watches', steps: moderation, dataPath: /^\/moderation\/watches$/, isList: true },
  {
    name: 'queue-businesses',
    steps: businessQueue,
    dataPath: /^\/moderation\/businesses$/,
    isList: true,
  },
  { name: 'queue-reports', steps: reportQueue, dataPath: /^\/moderation\/reports$/, isList: true },
  {
    name: 'review-watch',
    steps: [...moderation, /Brietling/],
    dataPath: /^\/moderation\/watches\/.+/,
  },
  {
    name: 'review-watch-match',
    steps: [...moderation, /Tank Louis/, { fields: { 'Serial number': '481207NX' } }, 'Compare'],
  },
  { name: 'review-watch-disputed', steps: [...moderation, /Disputed/] },
  { name: 'review-proof', steps: [...moderation, /Tank Louis/, /^View photo/] },
  { name: 'review-rejection', steps: [...moderation, /Tank Louis/, 'Reject'] },
  {
    name: 'review-business',
    steps: [...businessQueue, /Carvalho/],
    dataPath: /^\/moderation\/businesses\/.+/,
  },
  {
    name: 'review-comment',
    steps: [...reportQueue, /Hidden/],
    dataPath: /^\/moderation\/reports\/.+/,
  },
  { name: 'review-account', steps: [...reportQueue, /whole account/] },
];

export const communityScenes: Scene[] = [
  { name: 'forum', steps: [community], dataPath: /^\/threads$/, isList: true },
  { name: 'thread', account: 'owner', steps: thread, dataPath: /^\/threads\/.+/ },
  { name: 'thread-no-comments', sql: 'DELETE FROM comments', steps: thread },
  {
    name: 'thread-suspended',
    account: 'owner',
    sql: `UPDATE users SET suspended_until = now() + interval '30 days', suspension_reason = 'Repeated spam.'`,
    steps: thread,
  },
  { name: 'new-thread', account: 'owner', steps: [community, 'New thread'] },
  { name: 'post-menu', account: 'owner', steps: [community, /^Options for thread/] },
  { name: 'post-report', account: 'owner', steps: [community, /^Options for thread/, /^Report/] },
  { name: 'stories', account: 'owner', steps: stories, dataPath: /^\/stories$/, isList: true },
  {
    name: 'new-story',
    account: 'dealer',
    steps: [...stories, 'New story', (page) => addPhoto(page, 'Add photo')],
  },
  ...moderatorScenes.map((scene) => ({ ...scene, account: 'moderator' })),
];
