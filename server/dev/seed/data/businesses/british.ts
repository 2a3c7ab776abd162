import { ACCOUNT_REPORTS } from '../reports.js';
import type { SeedBusiness } from '../types.js';

export const BRITISH_BUSINESSES: SeedBusiness[] = [
  {
    name: 'Hartwell Vintage',
    city: 'London',
    description:
      'Family dealer in vintage sports and dress watches. Every piece is serviced in our own workshop.',
    website: 'https://hartwell.example/',
    brands: ['Rolex', 'Tudor', 'Omega'],
    followerCount: 1280,
    account: 'dealer',
    followers: ['owner'],
  },
  {
    name: 'Bellamy & Crowe',
    city: 'London',
    description:
      'Calendars, repeaters and other complications, shown by appointment in our Mayfair rooms.',
    website: 'https://bellamycrowe.example/',
    brands: ['Patek Philippe', 'Vacheron Constantin', 'Breguet'],
    followerCount: 213,
    logo: { mark: 'moon', color: '#1b2747' },
  },
  {
    name: 'Clerkenwell Escapement Co.',
    city: 'London',
    description:
      'Three watchmakers and one small counter. We sell what we have restored and guarantee it for two years.',
    website: 'https://escapement.example/',
    brands: ['Omega', 'Longines', 'Zenith'],
    followerCount: 81,
    logo: { mark: 'gear', color: '#26282c' },
  },
  {
    name: 'Fenwright Watches',
    city: 'London',
    description:
      'Modern pre-owned watches in the City. Part exchange is welcome, with an offer the same day.',
    website: 'https://fenwright.example/',
    brands: ['Rolex', 'Cartier', 'Breitling', 'TAG Heuer'],
    followerCount: 127,
  },
  {
    name: 'Kestrel Lane',
    city: 'London',
    description:
      'Small and shaped watches from the 1920s to the 1990s, on straps that we cut ourselves.',
    website: 'https://kestrellane.example/',
    brands: ['Cartier', 'Piaget', 'Jaeger-LeCoultre'],
    followerCount: 58,
  },
  {
    name: 'Pemberly & Vane',
    city: 'London',
    description:
      'Jewellers and watch retailers for four generations. We can reissue the receipt for any watch we have sold.',
    website: 'https://pemberlyvane.example/',
    brands: ['Rolex', 'Omega', 'Cartier', 'Tudor', 'IWC', 'Breitling', 'Zenith', 'Grand Seiko'],
    followerCount: 268,
  },
  {
    name: 'Sovereign Wrist Traders',
    city: 'London',
    description: 'Hard-to-find sports models, sourced to order without the waiting list.',
    website: 'https://sovereignwrist.example/',
    brands: ['Rolex', 'Audemars Piguet', 'Richard Mille'],
    followerCount: 38,
    reports: ACCOUNT_REPORTS,
  },
  {
    name: 'Thistlewood, Abernathy & Daughters Antiquarian Watch and Chronometer Company',
    city: 'London',
    description:
      'Pocket watches, marine chronometers and early wristwatches. Each is sold with a written history, a condition report and photographs of the movement. We also prepare valuations for insurance and probate.',
    website: 'https://thistlewood-abernathy-and-daughters.example/',
    brands: ['Breguet', 'A. Lange & Söhne', 'Ulysse Nardin', 'Girard-Perregaux'],
    followerCount: 89,
    ownerName: 'Harriet Abernathy',
  },
  {
    name: 'Wrenfield Military Watches',
    city: 'London',
    description: 'Issued watches with their markings intact. We list every replaced part.',
    website: 'https://wrenfield.example/',
    brands: ['IWC', 'Omega', 'Hamilton'],
    followerCount: 68,
  },
  {
    name: 'Northgate Timepieces',
    city: 'Edinburgh',
    description:
      'Everyday mechanical watches, new and pre-owned, in the New Town. Come in and try them on.',
    website: 'https://northgate.example/',
    brands: ['Tudor', 'Grand Seiko', 'Longines'],
    followerCount: 97,
  },
  {
    name: 'Strathlorne Horology',
    city: 'Edinburgh',
    description: 'A one-bench workshop in Leith with a short list of serviced watches for sale.',
    brands: ['Omega', 'Oris'],
    followerCount: 1,
  },
];
