import { checkCode, checkSerial, chooseBrand } from '../support/actions.js';
import type { Scene, Step } from './scene.js';

const checkStolenWatch: Step = (page) => checkSerial(page, 'Rolex', '7Q4K9021');
const checkCertificate: Step = (page) => checkCode(page, 'K7MQ4XH9TD');
const refuseLookups: Step = (page) =>
  page.route('**/check?*', (route) =>
    route.fulfill({
      status: 429,
      headers: { 'Retry-After': '42' },
      json: { error: { code: 'rate_limited', message: '' } },
    }),
  );
const twoChecks = [
  checkCertificate,
  'Check another watch',
  checkStolenWatch,
  'Check another watch',
];

export const checkScenes: Scene[] = [
  { name: 'check-first-use', steps: [] },
  {
    name: 'check',
    steps: [
      ...twoChecks,
      (page) => chooseBrand(page, 'Omega'),
      { fields: { 'Serial number': 'AB-12 34CD' } },
    ],
  },
  { name: 'check-invalid', steps: [{ fields: { 'Serial number': '5123?8' } }, 'Check for free'] },
  { name: 'check-by-code', steps: [{ tab: 'Certificate' }] },
  { name: 'brand-picker', steps: [/^Brand:/] },
  { name: 'brand-picker-search', steps: [/^Brand:/, { fields: { 'Search brands': 'lan' } }] },
  { name: 'serial-location', steps: ['Where is it?'] },
  { name: 'serial-location-rolex', steps: [(page) => chooseBrand(page, 'Rolex'), 'Where is it?'] },
  { name: 'scanner', permissions: ['camera'], steps: ['Scan'] },
  { name: 'scanner-denied', permissions: [], steps: ['Scan'] },
  { name: 'result-registered', steps: [checkCertificate] },
  {
    name: 'result-match',
    steps: [checkCertificate, { fields: { 'Serial number': '84213907' } }, 'Compare'],
  },
  {
    name: 'result-mismatch',
    steps: [checkCertificate, { fields: { 'Serial number': '84213900' } }, 'Compare'],
  },
  { name: 'result-stolen', steps: [checkStolenWatch], dataPath: /^\/check$/ },
  { name: 'result-no-record', steps: [(page) => checkSerial(page, 'Tudor', 'Q8123470')] },
  { name: 'result-similar', steps: [(page) => checkSerial(page, 'Rolex', '5NO8T114')] },
  { name: 'result-unlisted', steps: [(page) => checkSerial(page, 'Brietling', '3164882')] },
  { name: 'result-revoked', linkPath: '/c/V9DX2PM6WE', steps: [] },
  { name: 'result-invalid-link', linkPath: '/c/K7MQ4', steps: [] },
  { name: 'result-rate-limited', steps: [refuseLookups, checkCertificate] },
  { name: 'result-save', steps: [checkStolenWatch, 'Share this check'] },
  { name: 'history', steps: [...twoChecks, 'See all recent checks'] },
  {
    name: 'history-cleared',
    steps: [...twoChecks, 'See all recent checks', 'Clear all checks', 'Clear all'],
  },
  { name: 'papers-guide', steps: [/Ask for receipt/] },
];
