import { addPhoto, getField } from '../support/actions.js';
import type { Scene, Step } from './scene.js';

const watches = { tab: 'My Watches' };
const ledger = { tab: 'Ledger' };
const goOffline: Step = (page) => page.context().setOffline(true);
const addReceipt: Step = (page) => addPhoto(page, 'Add receipt');
const failWrites: Step = (page) =>
  page.route(/\/(proofs|stolen|payments)$/, (route) => route.abort());
const proofs = [watches, /Snowflake/, 'Continue registration', 'Save and continue'];
const payment = [watches, 'Retry'];
const theftReport = [watches, /Seamaster/, 'Report stolen', { fields: { Region: 'London, UK' } }];

const ownerScenes: Scene[] = [
  { name: 'watches', steps: [watches], dataPath: /^\/watches$/, isList: true },
  { name: 'watches-saved-copy', steps: [watches, /Seamaster/, 'Back', goOffline] },
  { name: 'watch-verified', steps: [watches, /Seamaster/], dataPath: /^\/watches\/.+/ },
  { name: 'watch-stolen', steps: [watches, /Submariner/] },
  { name: 'watch-recovered', steps: [watches, /Navitimer/] },
  { name: 'watch-in-review', steps: [watches, /Tank Louis/, 'Show full serial', 'Show proof'] },
  { name: 'watch-unpaid', steps: [watches, /Black Bay/] },
  { name: 'watch-rejected', steps: [watches, /Portugieser/] },
  { name: 'watch-draft-menu', steps: [watches, /Snowflake/, 'More options'] },
  { name: 'watch-delete', steps: [watches, /Seamaster/, 'More options', /^Delete/] },
  {
    name: 'watch-delete-refused',
    steps: [watches, /Submariner/, 'More options', /^Delete/, 'Delete watch'],
  },
  { name: 'watch-form', steps: [watches, 'Add a watch'] },
  {
    name: 'watch-form-discard',
    steps: [watches, 'Add a watch', { fields: { Model: 'Explorer' } }, 'Back'],
  },
  { name: 'watch-proofs', steps: proofs },
  { name: 'watch-proofs-source', steps: [...proofs, 'Add receipt'] },
  { name: 'watch-proofs-failed', steps: [...proofs, failWrites, addReceipt] },
  { name: 'watch-submission', steps: [...proofs, 'Continue'] },
  { name: 'payment', steps: payment },
  { name: 'payment-declined', steps: [...payment, /^Pay /, 'Decline'] },
  { name: 'payment-unconfirmed', steps: [...payment, failWrites, /^Pay /, 'Approve'] },
  { name: 'payment-received', steps: [...payment, /^Pay /, 'Approve'] },
  { name: 'report-stolen', steps: theftReport },
  { name: 'report-stolen-failed', steps: [...theftReport, failWrites, 'Report stolen'] },
  { name: 'theft-advice', steps: [...theftReport, 'Report stolen'] },
  { name: 'police-reference', steps: [watches, /Submariner/, /^Police reference/] },
];

export const watchScenes: Scene[] = [
  ...ownerScenes.map((scene) => ({ ...scene, account: 'owner' })),
  { name: 'watches-visitor', steps: [watches] },
  { name: 'ledger', steps: [ledger], dataPath: /^\/ledger$/, isList: true },
  { name: 'ledger-brands', steps: [ledger, 'Brand'], dataPath: /^\/ledger\/brands$/, isList: true },
  {
    name: 'ledger-serial-without-brand',
    steps: [
      ledger,
      { fields: { 'Brand, model or serial': '7Q4K9021' } },
      (page) => getField(page, 'Brand, model or serial').press('Enter'),
    ],
  },
  { name: 'ledger-entry', steps: [ledger, /Submariner/], dataPath: /^\/ledger\/.+/ },
];
