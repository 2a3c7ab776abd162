import type { SeedBusiness } from '../types.js';

export const SWISS_BUSINESSES: SeedBusiness[] = [
  {
    name: 'Maison Orvelle',
    city: 'Genève',
    description:
      'Fine dress watches in the old town, each offered with its papers or an archive extract.',
    website: 'https://orvelle.example/',
    brands: ['Patek Philippe', 'Cartier'],
    followerCount: 866,
    followers: ['owner'],
  },
  {
    name: 'Cabinet Duvernel',
    city: 'Genève',
    description:
      'Independent makers only. We buy from first owners and know most of the watchmakers in person.',
    website: 'https://duvernel.example/',
    brands: ['F.P. Journe', 'De Bethune', 'Laurent Ferrier', 'MB&F'],
    followerCount: 155,
    logo: { mark: 'hourglass', color: '#4a1f2b' },
  },
  {
    name: 'Comptoir Valserine',
    city: 'Genève',
    description: 'Steel sports watches with unpolished cases, a short walk from the station.',
    website: 'https://valserine.example/',
    brands: ['Rolex', 'Audemars Piguet'],
    followerCount: 96,
  },
  {
    name: 'Galerie du Spiral',
    city: 'Genève',
    description: 'Column-wheel chronographs made between 1935 and 1975.',
    website: 'https://spiral.example/',
    brands: ['Universal Genève', 'Zenith', 'Longines'],
    followerCount: 63,
  },
  {
    name: 'Horlogerie Sauvanet',
    city: 'Genève',
    description: 'Restorers of thin movements. Where a part no longer exists, we make it.',
    website: 'https://sauvanet.example/',
    brands: ['Vacheron Constantin', 'Jaeger-LeCoultre'],
    followerCount: 44,
  },
  {
    name: 'Rochat-Lemaire',
    city: 'Genève',
    description: 'Jewellery watches and hardstone dials, sold on consignment for private owners.',
    website: 'https://rochatlemaire.example/',
    brands: ['Chopard', 'Piaget', 'Bulgari'],
    followerCount: 74,
  },
  {
    name: 'Atelier Keller',
    city: 'Zürich',
    description:
      'A watchmaker’s shop by the Limmat. Every watch leaves with a timing report and a two-year warranty.',
    website: 'https://atelierkeller.example/',
    brands: ['IWC', 'Omega', 'Jaeger-LeCoultre', 'Zenith'],
    followerCount: 412,
  },
  {
    name: 'Brunnegg Uhren',
    city: 'Zürich',
    description: 'Recent models with box and papers, pressure-tested before they reach the window.',
    website: 'https://brunnegg.example/',
    brands: ['Rolex', 'Tudor', 'Breitling'],
    followerCount: 90,
  },
  {
    name: 'Lindenhof Chronometrie',
    city: 'Zürich',
    description: 'Understated watches from small Swiss manufactures, shown over coffee.',
    website: 'https://lindenhof.example/',
    brands: ['H. Moser & Cie.', 'Parmigiani Fleurier'],
    followerCount: 93,
  },
  {
    name: 'Zeitkammer Vogt',
    city: 'Zürich',
    description: 'Dive watches from the first twenty years of the sport.',
    website: 'https://zeitkammer.example/',
    brands: ['Blancpain', 'Doxa', 'Eterna'],
    followerCount: 61,
  },
];
