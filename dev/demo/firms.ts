import type { Company, NewCompany } from '@aplomb/domain/company/company';
import type { Invitation } from '@aplomb/domain/team/user';

export const DEMO_PASSWORD = 'plumb-line-demo';
export const DEMO_TOTP_SECRET = 'APLOMBDEMOAPLOMBDEMOAPLOMBDEMO22';

export interface DemoFirm {
  id: string;
  company: NewCompany & Pick<Company, 'address' | 'phone' | 'email'>;
  /** The admin comes first. */
  staff: Invitation[];
}

function technician(
  name: string,
  login: string,
  skills: string[],
  homeAddress: string,
  homeLat: number,
  homeLng: number,
): Invitation {
  return {
    name,
    email: `${login}@ateliers-roux.example`,
    role: 'technician',
    skills,
    homeAddress,
    homeLat,
    homeLng,
  };
}

// Every firm and person here is fictional; phone numbers come from the ranges kept for fiction.
export const roux: DemoFirm = {
  id: 'a0000000-0000-4000-8000-000000000001',
  company: {
    name: 'Ateliers Roux',
    country: 'FR',
    vatNumber: 'FR00000000000',
    timeZone: 'Europe/Paris',
    language: 'en',
    address: '8 rue de la Folie-Méricourt, 75011 Paris',
    phone: '01 99 00 12 34',
    email: 'contact@ateliers-roux.example',
  },
  staff: [
    { name: 'Claire Roux', email: 'claire@ateliers-roux.example', role: 'admin' },
    { name: 'Hugo Marchand', email: 'hugo@ateliers-roux.example', role: 'planner' },
    technician(
      'Inès Carré',
      'ines',
      ['plumbing', 'gas', 'heating', 'drains'],
      'Rue de Belleville, 75020 Paris',
      48.8735,
      2.3815,
    ),
    technician(
      'Malik Sorel',
      'malik',
      ['plumbing', 'drains', 'heating', 'electrical', 'troubleshooting'],
      'Rue de Paris, 93100 Montreuil',
      48.8556,
      2.4263,
    ),
    technician(
      'Théo Vidal',
      'theo',
      ['electrical', 'ventilation', 'maintenance'],
      'Rue de Tolbiac, 75013 Paris',
      48.8262,
      2.3584,
    ),
    technician(
      'Awa Diallo',
      'awa',
      ['locksmith', 'glazing', 'air_conditioning'],
      'Rue Ordener, 75018 Paris',
      48.8923,
      2.3444,
    ),
    technician(
      'Paul Renard',
      'paul',
      ['gas', 'welding', 'plumbing', 'heating'],
      'Avenue de Paris, 94300 Vincennes',
      48.8455,
      2.4301,
    ),
    technician(
      'Lucie Garnier',
      'lucie',
      ['roofing', 'home_services', 'maintenance', 'troubleshooting'],
      'Rue Lecourbe, 75015 Paris',
      48.8421,
      2.3007,
    ),
  ],
};

export const bellecour: DemoFirm = {
  id: 'a0000000-0000-4000-8000-000000000002',
  company: {
    name: 'Bellecour Électricité',
    country: 'FR',
    vatNumber: 'FR00000000001',
    timeZone: 'Europe/Paris',
    language: 'fr',
    trades: ['electrical'],
    address: '14 rue de la Charité, 69002 Lyon',
    phone: '04 65 71 20 20',
    email: 'contact@bellecour.example',
  },
  staff: [
    { name: 'Nadia Belkacem', email: 'nadia@bellecour.example', role: 'admin' },
    {
      name: 'Yann Perrin',
      email: 'yann@bellecour.example',
      role: 'technician',
      skills: ['electrical'],
      homeLat: 45.7578,
      homeLng: 4.832,
    },
  ],
};

export const demoFirms: DemoFirm[] = [roux, bellecour];
