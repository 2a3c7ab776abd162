import { screen } from '@testing-library/react-native';
import type { Business, User, Watch } from '@/app/api/schema';
import type { StackParams } from '@/app/navigation/routes';
import { stubResponse } from '../support/apiStub';
import * as factories from '../support/factories';
import { fillField, pressControls } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { stubSampleResponses } from '../support/sampleResponses';

interface ScreenCase {
  role?: User['role'];
  watch?: Watch;
  business?: Business;
  initialUrl?: string;
  /** The controls that lead from the first screen to this one. */
  controls: (string | RegExp)[];
  expectedText: string | RegExp;
}

const DRAFT_CONTROLS = ['My Watches', 'Seamaster', 'Continue registration', 'Save and continue'];
const APPLICATION_CONTROLS = ['Profile', 'My business', 'Continue application'];
const SIGN_IN_CONTROLS = ['Profile', 'Sign in or join'];
const DRAFT_OWNER = { role: 'member', watch: factories.buildDraftWatch() } as const;
const APPLICANT = {
  role: 'member',
  business: factories.buildBusiness({ status: 'applied' }),
} as const;

/** Tabs is a navigator. The others open only after a form is sent, and have their own tests. */
type ScreenName = Exclude<
  keyof StackParams,
  'Tabs' | 'CheckResult' | 'ResetConfirmation' | 'TheftAdvice'
>;

const SCREEN_CASES: Record<ScreenName, ScreenCase> = {
  Check: { controls: [], expectedText: 'Check for free' },
  Certificate: { initialUrl: factories.CERTIFICATE_URL, controls: [], expectedText: 'K7MQ4 XH9TD' },
  Scanner: { controls: ['Scan'], expectedText: 'Scan a certificate' },
  CheckHistory: {
    initialUrl: factories.CERTIFICATE_URL,
    controls: ['Back', 'See all recent checks'],
    expectedText: /^Tap one to check it again/,
  },
  PapersGuide: { controls: ['Ask for receipt and papers'], expectedText: 'When to walk away' },
  Directory: { controls: ['Profile', 'Directory'], expectedText: '1 business' },
  BusinessProfile: { controls: ['Harbour Watches'], expectedText: 'New stock this week.' },
  VerificationGuide: {
    controls: ['Profile', 'Directory', 'How we verify'],
    expectedText: 'What we check',
  },
  Ledger: { controls: ['Ledger'], expectedText: 'Omega Seamaster' },
  LedgerEntry: { controls: ['Ledger', 'Omega Seamaster'], expectedText: 'Reported stolen' },
  Community: { controls: ['Community', 'Stories'], expectedText: 'New stock this week.' },
  Thread: {
    controls: ['Community', 'Is this dial original?'],
    expectedText: 'It is a service dial.',
  },
  SignIn: { controls: SIGN_IN_CONTROLS, expectedText: 'Welcome back' },
  SignUp: {
    controls: [...SIGN_IN_CONTROLS, 'Create a free account'],
    expectedText: 'Join Lugmark',
  },
  ResetRequest: { controls: [...SIGN_IN_CONTROLS, 'Forgot password?'], expectedText: 'Send code' },
  About: { controls: ['Profile', 'About Lugmark'], expectedText: 'Always tell the police' },
  NewThread: { role: 'member', controls: ['Community', 'New thread'], expectedText: 'Post thread' },
  MyWatches: { role: 'member', controls: ['My Watches'], expectedText: 'Seamaster' },
  WatchDetail: { role: 'member', controls: ['My Watches', 'Seamaster'], expectedText: 'Copy code' },
  WatchForm: { role: 'member', controls: ['My Watches', 'Add a watch'], expectedText: 'Model' },
  WatchProofs: { ...DRAFT_OWNER, controls: DRAFT_CONTROLS, expectedText: 'Save as draft' },
  WatchSubmission: {
    ...DRAFT_OWNER,
    controls: [...DRAFT_CONTROLS, 'Continue'],
    expectedText: 'Submit and pay',
  },
  Profile: { role: 'member', controls: ['Profile'], expectedText: 'Alex Morgan' },
  FollowedBusinesses: {
    role: 'member',
    controls: ['Profile', 'Followed businesses'],
    expectedText: 'Harbour Watches',
  },
  BlockedAccounts: {
    role: 'member',
    controls: ['Profile', 'Blocked accounts'],
    expectedText: 'Sam Reid',
  },
  ChangePassword: {
    role: 'member',
    controls: ['Profile', 'Change password'],
    expectedText: 'Save new password',
  },
  DeleteAccount: {
    role: 'member',
    controls: ['Profile', 'Delete account'],
    expectedText: 'Theft reports stay',
  },
  BusinessApplication: { ...APPLICANT, controls: APPLICATION_CONTROLS, expectedText: 'Legal name' },
  BusinessDocuments: {
    ...APPLICANT,
    controls: [...APPLICATION_CONTROLS, 'Save and continue'],
    expectedText: 'Identity document',
  },
  MyBusiness: { role: 'business', controls: ['Profile', 'My business'], expectedText: '08812345' },
  BusinessEdit: {
    role: 'business',
    controls: ['Profile', 'My business', 'Edit profile'],
    expectedText: 'Brands you deal in',
  },
  NewStory: {
    role: 'business',
    controls: ['Community', 'Stories', 'New story'],
    expectedText: 'Post story',
  },
  Payment: {
    role: 'business',
    controls: ['Profile', 'My business', 'Renew for 12 months'],
    expectedText: 'Directory listing',
  },
  Moderation: { role: 'moderator', controls: ['Profile', 'Moderation'], expectedText: 'Watches 1' },
  WatchReview: {
    role: 'moderator',
    controls: ['Profile', 'Moderation', 'Omega Seamaster'],
    expectedText: 'Compare the serial',
  },
  BusinessReview: {
    role: 'moderator',
    controls: ['Profile', 'Moderation', 'Businesses 1', 'Harbour Watches'],
    expectedText: 'Approve',
  },
  ReportReview: {
    role: 'moderator',
    controls: ['Profile', 'Moderation', 'Reports 1', 'Sam Reid'],
    expectedText: 'Reported story',
  },
};

async function openScreen({
  role,
  watch,
  business,
  initialUrl,
  controls,
}: Omit<ScreenCase, 'expectedText'>): Promise<void> {
  stubSampleResponses(watch, business);
  await renderApp({ user: role && factories.buildUser({ role }), initialUrl });
  await pressControls(...controls);
}

// setup.ts fails a test on any console error or warning.
test.each(Object.entries(SCREEN_CASES))('%s renders its content', async (_name, screenCase) => {
  await openScreen(screenCase);

  expect(screen.getByText(screenCase.expectedText)).toBeOnTheScreen();
});

test('ResetConfirmation renders after a code is requested', async () => {
  stubResponse('POST /auth/reset', '', 204);
  await openScreen(SCREEN_CASES.ResetRequest);

  await fillField('E-mail', 'alex@example.com');
  await pressControls('Send code');

  expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
});

test('TheftAdvice renders after a theft is reported', async () => {
  stubResponse('POST /watches/watch-1/stolen', factories.buildStolenWatch());
  await openScreen(SCREEN_CASES.WatchDetail);

  await pressControls('Report stolen');
  await fillField('Region', 'London, UK');
  await pressControls('Report stolen');

  expect(screen.getByText('Now contact the police')).toBeOnTheScreen();
});

test.each<[string, ScreenName, ScreenCase['controls']]>([
  ['Where is the serial?', 'Check', ['Where is it?']],
  ['Only businesses I follow', 'Directory', ['Filters']],
  ['All brands', 'Ledger', ['Brand']],
  ['Pinch or double-tap to zoom', 'Community', [/^View photo/]],
  ['Your name', 'Profile', ['Edit display name']],
  ['Send a report', 'Profile', ['Community', /^Options for thread/, 'Report']],
  ['Delete this watch?', 'WatchDetail', ['More options', 'Delete']],
  ['Reject this watch?', 'WatchReview', ['Reject']],
])('the overlay with "%s" renders', async (expectedText, screenName, controls) => {
  await openScreen(SCREEN_CASES[screenName]);

  await pressControls(...controls);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
