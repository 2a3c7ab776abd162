import type { WatchStatus } from '../../../src/features/watches/schemas.js';
import type { SeedWatch } from './types.js';

const WATCHES_IN_REVIEW: SeedWatch[] = [
  {
    status: 'pending_review',
    brand: 'Omega',
    model: 'Seamaster',
    serial: '84213907',
    isDisputed: true,
    ownerName: 'Victor Lindqvist',
    age: { hours: 27 },
    proofs: ['photo'],
  },
  {
    status: 'pending_review',
    brand: 'Brietling',
    proofBrand: 'Breitling',
    model: 'Superocean',
    serial: '2748815',
    year: 2017,
    ownerName: 'Callum Reid',
    age: { hours: 19 },
    proofs: ['papers', 'photo'],
  },
  {
    status: 'pending_review',
    brand: 'Rolex',
    model: 'Oyster Perpetual',
    serial: '3T75D460',
    referenceNo: '124300',
    year: 2023,
    ownerName: 'Priya Raman',
    age: { hours: 6 },
    proofs: ['receipt', 'papers'],
  },
  {
    status: 'pending_review',
    brand: 'Zenith',
    model: 'Chronomaster Sport',
    serial: '562908',
    ownerName: 'Mathis Perrin',
    age: { minutes: 50 },
    proofs: ['receipt', 'photo'],
  },
];

const WATCHES_WITH_HISTORY: SeedWatch[] = [
  // Leaves a revoked certificate.
  {
    status: 'verified',
    brand: 'Omega',
    model: 'Constellation',
    serial: '81096534',
    code: 'V9DX2PM6WE',
    age: { days: 260 },
    deletion: 'watch',
  },
  // Leaves an open theft report without a watch or an owner.
  {
    status: 'stolen',
    brand: 'Patek Philippe',
    model: 'Nautilus',
    serial: '5738192',
    age: { days: 180 },
    theft: { age: { days: 8 }, region: 'New York, US' },
    deletion: 'account',
  },
  {
    status: 'recovered',
    brand: 'Rolex',
    model: 'Yacht-Master',
    serial: '8J52V391',
    age: { days: 150 },
    theft: { age: { days: 21 }, region: 'Nice, France' },
  },
  {
    status: 'rejected',
    brand: 'Hublot',
    model: 'Classic Fusion',
    serial: '1417720',
    age: { days: 12 },
    rejectReason:
      'The receipt alone doesn’t show that you have the watch. Please add a photo of it.',
    proofs: ['receipt'],
  },
];

const WATCH_ROWS: [status: WatchStatus, brand: string, model: string, serial: string][] = [
  ['draft', 'Longines', 'Spirit Zulu Time', '52817340'],
  ['draft', 'Oris', 'Aquis Date', '3874412'],
  ['pending_payment', 'Sinn', '556 I', '55614082'],
  ['pending_payment', 'Cartier', 'Panthère', '315874WX'],
  ['verified', 'Rolex', 'Day-Date 40', '1R86E725'],
  ['verified', 'Rolex', 'Sea-Dweller', 'V604318'],
  ['verified', 'Rolex', 'Explorer II', '0D49S612'],
  ['verified', 'Omega', 'De Ville Trésor', '88352076'],
  ['verified', 'Omega', 'Speedmaster', '78470935'],
  ['verified', 'Patek Philippe', 'Calatrava', '5902461'],
  ['verified', 'Audemars Piguet', 'Royal Oak Offshore', 'H73052'],
  ['verified', 'Cartier', 'Tank Must', '927415ZX'],
  ['verified', 'Tudor', 'Ranger', '4N61P08'],
  ['verified', 'IWC', 'Mark XX', '6471958'],
  ['verified', 'Jaeger-LeCoultre', 'Master Ultra Thin', '3158207'],
  ['verified', 'Grand Seiko', 'White Birch', '1N0286'],
  ['verified', 'Blancpain', 'Fifty Fathoms', '14893'],
  ['verified', 'Nomos Glashütte', 'Tangente', '41736'],
  ['verified', 'Breguet', 'Classique', '3862BK'],
  ['verified', 'Chopard', 'Alpine Eagle', '2049571'],
  ['verified', 'TAG Heuer', 'Carrera', 'WQD7294'],
  ['verified', 'Zenith', 'Defy Skyline', '604173'],
];

export const OTHER_WATCHES: SeedWatch[] = [
  ...WATCHES_IN_REVIEW,
  ...WATCHES_WITH_HISTORY,
  ...WATCH_ROWS.map(([status, brand, model, serial], index) => ({
    status,
    brand,
    model,
    serial,
    age: { days: 1 + index * 15 },
  })),
];
