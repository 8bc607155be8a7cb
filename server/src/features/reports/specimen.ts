import { outcomeNames } from '@aplomb/domain/interventions/names';
import { reportWords } from '@aplomb/domain/reports/words';
import type { ReportPhoto } from '@aplomb/domain/reports/work';
import { both, type Language } from '@aplomb/domain/text/localized';
import { tradeColors } from '@aplomb/domain/trades/trade';
import sharp from 'sharp';
import type { Printout } from '../../pdf/renderer';
import type { Snapshot } from './snapshot';

const shapes = {
  photo:
    '<path fill="#E5E7EB" d="M0 0h240v100H0z"/><g fill="#B6BBC6"><circle cx="138" cy="36" r="6"/><path d="m92 68 20-28 14 18 8-8 14 18z"/></g>',
  signature:
    '<path d="M8 80C40 0 50 100 76 44s30 46 60 10 60 14 96-12" fill="none" stroke="#1E1951" stroke-width="3"/>',
};

function draw(shape: string, width: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} 100">${shape}</svg>`;
  return sharp(Buffer.from(svg))
    .resize(2 * width)
    .png()
    .toBuffer();
}

export async function specimenPictures(): Promise<Printout['pictures']> {
  return { photo: await draw(shapes.photo, 240), signature: await draw(shapes.signature, 500) };
}

/** What the settings' preview prints: a short report that has every optional section. */
export function specimen(
  language: Language,
  date: string,
): Omit<Snapshot, 'firm' | 'hiddenSections' | 'zone'> {
  const say = (en: string, fr: string): string => both(en, fr)[language];
  const words = reportWords(language);
  const customer = say('Your customer', 'Votre client');
  const photo = (label: string, caption: string): ReportPhoto => ({
    id: label,
    fileKey: 'photo',
    label,
    caption,
    late: '',
  });
  return {
    language,
    words,
    date,
    number: 'INT-0000-0000',
    title: say('Specimen report', 'Exemple de rapport'),
    trade: {
      names: say('Trade · Job type', 'Métier · Type d’intervention'),
      icon: 'wrench',
      color: tradeColors.navy,
    },
    badges: [{ label: outcomeNames.resolved[language], tone: 'green' }],
    parties: [
      { label: words.customer, value: customer },
      { label: words.site, value: say('The site’s address', 'L’adresse du site') },
      { label: words.technician, value: say('Your technician', 'Votre technicien') },
    ],
    credentials: [
      { label: words.welding, value: say('Brazing · ISO 13585', 'Brasage · ISO 13585') },
    ],
    times: [
      { label: words.planned, value: '11:00' },
      { label: words.enRoute, value: '10:40' },
      { label: words.arrived, value: '11:00' },
      { label: words.completed, value: '12:10' },
      { label: words.onSite, value: '1 h 10' },
    ],
    alerts: [],
    asked: say(
      'The request, as the office noted it.',
      'La demande, telle que le bureau l’a notée.',
    ),
    passages: [
      {
        text: say(
          'What the technician typed or dictated on site.',
          'Ce que le technicien a saisi ou dicté sur place.',
        ),
        spoken: '',
        late: '',
      },
    ],
    photos: { pairs: [[photo(words.before, '11:05'), photo(words.after, '12:00')]], unpaired: [] },
    ratios: { photo: 2.4 },
    checklists: [],
    materials: [{ name: say('Copper tube 14 mm', 'Tube cuivre 14 mm'), quantity: '2 m', late: '' }],
    signature: { fileKey: 'signature', name: customer, when: `${date}, 12:08`, late: '' },
  };
}
