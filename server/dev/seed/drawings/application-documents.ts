import { drawCard, drawFields, drawSheet, drawStamp } from './document-layout.js';
import { drawGuilloche } from './svg.js';

const ACCENT_COLOR = '#22345c';
const PORTRAIT = `<rect x="56" y="208" width="220" height="276" rx="12" fill="#d8dde6"/>
  <g fill="#8792a8"><circle cx="166" cy="316" r="54"/><path d="M76 484 a90 100 0 0 1 180 0 Z"/></g>`;

interface Company {
  name: string;
  regNumber: string;
  city: string;
  directorName: string;
}

export function drawIdentityCard(holderName: string): string {
  const fields = drawFields(316, 234, [
    ['Name', holderName],
    ['Document number', 'SPECIMEN-0000'],
    ['Valid until', 'Never valid'],
  ]);
  return drawCard({
    title: 'REPUBLIC OF EXAMPLE',
    subtitle: 'SPECIMEN IDENTITY CARD',
    accentColor: ACCENT_COLOR,
    content: drawGuilloche(770, 350, 110, ACCENT_COLOR) + PORTRAIT + fields,
  });
}

export function drawCompanyExtract({ name, regNumber, city, directorName }: Company): string {
  const fields = drawFields(64, 296, [
    ['Legal name', name],
    ['Registration number', regNumber],
    ['Registered office', city],
    ['Director', directorName],
    ['Activity', 'Sale and repair of watches'],
  ]);
  return drawSheet({
    title: 'Register of Companies',
    subtitle: 'REPUBLIC OF EXAMPLE · EXTRACT',
    accentColor: ACCENT_COLOR,
    content: fields + drawStamp(590, 850, 'FILED', ACCENT_COLOR),
  });
}
