import { addPhoto } from '../support/actions.js';
import { runSteps, type Scene, type Step } from './scene.js';

const directory = 'See all verified businesses';
const myBusiness = [{ tab: 'Profile' }, /My business/];
const application = [
  { tab: 'Profile' },
  /List your business/,
  'Start application',
  {
    fields: {
      'Legal name': 'Haddad Horology Ltd',
      'Registration number': '12840917',
      City: 'Bristol',
    },
  },
];
const documents: Step[] = [
  ...application,
  'Save and continue',
  (page) => addPhoto(page, 'Add identity document'),
];

export const directoryScenes: Scene[] = [
  { name: 'directory', account: 'owner', steps: [directory] },
  {
    name: 'directory-search',
    steps: [directory, { fields: { 'Search by name': 'vintge' } }],
    dataPath: /^\/directory$/,
    isList: true,
  },
  { name: 'directory-cities', steps: [directory, 'All cities'] },
  { name: 'directory-filters', account: 'owner', steps: [directory, 'Filters'] },
  { name: 'business-profile', steps: [/Atelier Keller/], dataPath: /^\/directory\/[\w-]{36}$/ },
  { name: 'business-unlisted', linkPath: '/b/00000000-0000-4000-8000-000000000000', steps: [] },
  { name: 'verification-guide', steps: [directory, 'How we verify'] },
  {
    name: 'followed',
    account: 'owner',
    steps: [{ tab: 'Profile' }, 'Followed businesses'],
    dataPath: /^\/directory$/,
    isList: true,
  },
  { name: 'application-start', account: 'member', steps: application.slice(0, 2) },
  { name: 'application-details', account: 'member', steps: application },
  { name: 'application-documents', account: 'member', steps: documents },
  { name: 'application-in-review', account: 'applicant', steps: myBusiness },
  {
    name: 'application-rejected',
    account: 'applicant',
    sql: `UPDATE businesses SET status = 'rejected', reject_reason = 'The ID has expired.'`,
    steps: myBusiness,
  },
  {
    name: 'my-business',
    account: 'dealer',
    steps: [(page) => runSteps(page, [{ tab: 'Profile' }, /My business|List your business/])],
    dataPath: /^\/businesses$/,
  },
  {
    name: 'my-business-lapsed',
    account: 'dealer',
    sql: 'UPDATE businesses SET listing_paid_until = get_utc_date() - 1',
    steps: myBusiness,
  },
  { name: 'my-business-edit', account: 'dealer', steps: [...myBusiness, /Edit profile/] },
  { name: 'my-business-renewal', account: 'dealer', steps: [...myBusiness, 'Renew for 12 months'] },
];
