import type { Scene } from './scene.js';

const profile = { tab: 'Profile' };
const signIn = [profile, 'Sign in or join'];

export const accountScenes: Scene[] = [
  { name: 'profile-visitor', steps: [profile] },
  {
    name: 'profile',
    account: 'owner',
    sql: 'UPDATE users SET push_opt_in = true',
    steps: [profile],
  },
  { name: 'profile-moderator', account: 'moderator', steps: [profile] },
  { name: 'display-name', account: 'owner', steps: [profile, 'Edit display name'] },
  { name: 'sign-in', steps: signIn },
  {
    name: 'sign-in-refused',
    steps: [
      ...signIn,
      { fields: { 'E-mail': 'elena@example.com', Password: 'wrong-password' } },
      'Sign in',
    ],
  },
  { name: 'sign-up', steps: [...signIn, 'Create a free account'] },
  { name: 'reset-request', steps: [...signIn, 'Forgot password?'] },
  {
    name: 'reset-confirmation',
    steps: [
      ...signIn,
      'Forgot password?',
      { fields: { 'E-mail': 'elena@example.com' } },
      'Send code',
    ],
  },
  { name: 'change-password', account: 'owner', steps: [profile, 'Change password'] },
  { name: 'delete-account', account: 'owner', steps: [profile, 'Delete account'] },
  {
    name: 'reauthentication',
    account: 'owner',
    sql: `ALTER TABLE sessions ALTER authenticated_at SET DEFAULT now() - interval '1 hour'`,
    steps: [profile, 'Delete account', 'Delete my account', 'Delete for good'],
  },
  {
    name: 'blocked',
    account: 'owner',
    steps: [profile, 'Blocked accounts'],
    dataPath: /^\/blocks$/,
    isList: true,
  },
  { name: 'about', steps: [profile, /About Lugmark/] },
];
