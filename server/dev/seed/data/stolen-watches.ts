import type { Duration } from 'date-fns';
import type { SeedWatch } from './types.js';

type TheftRow = [
  brand: string,
  model: string,
  serial: string,
  region: string,
  reportAge: Duration,
  policeRef?: string,
];

const THEFT_ROWS: TheftRow[] = [
  ['Omega', 'Speedmaster', '78615204', 'Paris, France', { minutes: 4 }],
  ['Audemars Piguet', 'Royal Oak', 'J41978', 'Barcelona, Spain', { days: 4 }, 'AT 218840'],
  ['Cartier', 'Santos', '486530NX', 'Milan, Italy', { days: 6 }],
  ['Tudor', 'Black Bay', 'J372916', 'Leeds, UK', { days: 9 }, 'CR 1305 7742'],
  ['Rolex', 'Daytona', '5N08T114', 'Geneva, Switzerland', { days: 10 }, 'P 60318'],
  ['IWC', 'Big Pilot', '6024417', 'Munich, Germany', { days: 11 }],
  ['Rolex', 'GMT-Master II', '9X27L553', 'London, UK', { days: 13 }, 'CR 6620 1187'],
  ['Jaeger-LeCoultre', 'Reverso Tribute', '3391746', 'Amsterdam, Netherlands', { days: 14 }],
  ['Panerai', 'Luminor Marina', 'BB1742905', 'Naples, Italy', { days: 16 }],
  ['Rolex', 'Datejust 41', '2F61R807', 'Los Angeles, US', { days: 17 }, '07-114392'],
  ['Richard Mille', 'RM 011', '4127', 'Ibiza, Spain', { days: 19 }, 'AT 190377'],
  ['Omega', 'Aqua Terra', '87740162', 'Manchester, UK', { days: 20 }],
  ['Vacheron Constantin', 'Overseas', '1408653', 'Cannes, France', { days: 22 }],
  ['Rolex', 'Submariner Date', 'M8Z35640', 'Miami, US', { days: 24 }],
  ['TAG Heuer', 'Monaco', 'RKB4718', 'Brussels, Belgium', { days: 25 }],
  ['Patek Philippe', 'Aquanaut', '7150386', 'London, UK', { days: 27 }, 'CR 6598 4403'],
  ['Breitling', 'Chronomat', '7042291', 'Dublin, Ireland', { days: 29 }],
  ['A. Lange & Söhne', 'Lange 1', '218734', 'Vienna, Austria', { days: 31 }],
  ['Rolex', 'Explorer', '4C93W278', 'Stockholm, Sweden', { days: 33 }],
  ['Cartier', 'Ballon Bleu', '702941TX', 'Paris, France', { days: 35 }],
  ['Omega', 'Speedmaster', '77938451', 'Toronto, Canada', { days: 38 }],
  ['Hublot', 'Big Bang', '1269043', 'Lisbon, Portugal', { days: 40 }],
  ['Rolex', 'GMT-Master II', '6H14P932', 'Zurich, Switzerland', { days: 43 }],
  ['Tudor', 'Pelagos', 'I865203', 'Sydney, Australia', { days: 46 }],
];

export const STOLEN_WATCHES = THEFT_ROWS.map(
  ([brand, model, serial, region, reportAge, policeRef], index): SeedWatch => ({
    status: 'stolen',
    brand,
    model,
    serial,
    age: { days: 90 + index * 11 },
    theft: { age: reportAge, region, policeRef },
  }),
);
