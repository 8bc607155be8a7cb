import { foldedWords } from '@aplomb/domain/text/fold';
import type { Tenant } from '@aplomb/server/db/tenant';
import { createCustomer } from '@aplomb/server/features/customers/customers';
import { createSite } from '@aplomb/server/features/customers/sites';
import { roux } from './firms';

type Entry = [name: string, address: string, lat: number, lng: number, contact?: string];

// A contact on site marks a business.
const paris: Entry[] = [
  ['Fournil des Lilas', '14 rue Oberkampf, 75011 Paris', 48.8633, 2.3686, 'Anne Morel'],
  ['Hôtel du Canal', '48 quai de Jemmapes, 75010 Paris', 48.8697, 2.3668, 'Marc Lenoir'],
  ['Résidence Voltaire', '112 boulevard Voltaire, 75011 Paris', 48.8586, 2.3785, 'Odile Fabre'],
  ['Cabinet Aubry', '27 avenue de la République, 75011 Paris', 48.8661, 2.3712, 'Denis Aubry'],
  ['Crèche Parmentier', '61 avenue Parmentier, 75011 Paris', 48.8628, 2.3765, 'Sonia Haddad'],
  ['SCI Bastille', '9 rue de la Roquette, 75011 Paris', 48.854, 2.3706, 'Victor Pons'],
  ['Syndic Nation', '6 avenue Philippe-Auguste, 75011 Paris', 48.8497, 2.3948, 'Élise Weber'],
  ['Atelier Ménil', '38 rue de Ménilmontant, 75020 Paris', 48.8679, 2.3866, 'Tom Rivière'],
  ['Librairie Amelot', '74 rue Amelot, 75011 Paris', 48.8605, 2.368, 'Jeanne Colas'],
  ['Studio Charonne', '102 rue de Charonne, 75011 Paris', 48.8541, 2.383, 'Léo Brun'],
  ['Agence Picpus', '33 rue de Picpus, 75012 Paris', 48.8443, 2.3966, 'Farid Amrani'],
  ['Clinique Bel-Air', '210 avenue Daumesnil, 75012 Paris', 48.8388, 2.3981, 'Nora Petit'],
  ['Brasserie Ledru', '85 avenue Ledru-Rollin, 75012 Paris', 48.8505, 2.3752, 'Gaël Martin'],
  ['Résidence Roquette', '143 rue de la Roquette, 75011 Paris', 48.8592, 2.3845, 'Rosa Almeida'],
  ['Café Saint-Maur', '120 rue Saint-Maur, 75011 Paris', 48.8676, 2.3755, 'Ali Kaya'],
  ['Pharmacie des Gobelins', '31 avenue des Gobelins, 75013 Paris', 48.8355, 2.353, 'Mei Lambert'],
  ['Hélène Lefèvre', '22 rue de Bretagne, 75003 Paris', 48.8626, 2.3633],
  ['Karim Benali', '57 rue des Martyrs, 75009 Paris', 48.8803, 2.3399],
  ['Josiane Moreau', '18 rue de Meaux, 75019 Paris', 48.8792, 2.3715],
  ['Étienne Chevalier', '190 rue des Pyrénées, 75020 Paris', 48.8621, 2.4003],
  ['Agnieszka Wójcik', '44 rue Monge, 75005 Paris', 48.8455, 2.352],
  ['Samuel N’Diaye', '73 rue du Faubourg Saint-Denis, 75010 Paris', 48.8728, 2.3543],
  ['Camille Œuvrard', '15 rue Daguerre, 75014 Paris', 48.8335, 2.3303],
  ['Bernard Tessier', '66 rue de Rennes, 75006 Paris', 48.8516, 2.331],
];

const lyon: Entry[] = [
  ['Bouchon des Terreaux', '5 rue Sainte-Catherine, 69001 Lyon', 45.768, 4.8329, 'Rémi Faure'],
  ['Martine Jacquet', '41 cours Gambetta, 69003 Lyon', 45.7539, 4.8474],
];

const otherSites: Entry[] = [
  ['SCI Bastille', '96 rue de Charonne, 75011 Paris', 48.8539, 2.3822, 'Lina Costa'],
  ['Syndic Nation', '71 rue de Picpus, 75012 Paris', 48.8409, 2.399, 'Marius Roy'],
  ['Syndic Nation', '88 avenue Philippe-Auguste, 75011 Paris', 48.855, 2.3919, 'Irène Vasseur'],
];

const accessNotes = [
  'Door code 4721B, second courtyard on the left.',
  'Ring at the service entrance.',
  '',
  'Keys with the caretaker until noon.',
  'Third floor, no lift. Delivery bay in front.',
];

export async function seedCustomers(tenant: Tenant): Promise<void> {
  const entries = tenant.company.id === roux.id ? paris : lyon;
  for (const [index, [name, address, lat, lng, contactName]] of entries.entries()) {
    const login = foldedWords(name).join(contactName ? '-' : '.');
    const customer = await createCustomer(tenant, {
      name,
      kind: contactName ? 'business' : 'private',
      email: contactName ? `contact@${login}.example` : `${login}@courriel.example`,
      phone: `06 39 98 12 ${34 + index}`,
      billingAddress: address,
      companyNumber: contactName && `000 412 ${310 + index}`,
      vatNumber: contactName && `FR00000412${310 + index}`,
      consentSms: index % 4 !== 3,
    });
    await createSite(tenant, {
      customerId: customer.id,
      address,
      lat,
      lng,
      precision: 'housenumber',
      contactName,
      accessNotes: accessNotes[index % accessNotes.length],
      gasMeterNumber: index % 3 === 1 ? null : `G4-${218_400 + index * 137}`,
    });
  }
}

/** What a directory gathers over time. It comes last, since the other seeds expect one site each. */
export async function seedLooseEnds(tenant: Tenant): Promise<void> {
  if (tenant.company.id !== roux.id) return;
  for (const [index, [name, address, lat, lng, contactName]] of otherSites.entries()) {
    const { id } = await tenant.db
      .selectFrom('customers')
      .select('id')
      .where('name', '=', name)
      .executeTakeFirstOrThrow();
    await createSite(tenant, {
      customerId: id,
      address,
      lat,
      lng,
      precision: 'housenumber',
      contactName,
      contactPhone: `06 39 98 41 ${10 + index}`,
    });
  }
  await createCustomer(tenant, {
    name: 'Gaston Peyrac',
    phone: '06 39 98 55 02',
    site: {
      address: 'Péniche Zéphyr, amarrage 7',
      accessNotes: 'Green hull. Ring the ship’s bell.',
    },
  });
  await createCustomer(tenant, {
    name: 'Mme LEFEVRE Helene',
    phone: '01 99 00 27 61',
    notes: 'Prefers mornings.',
    site: { address: '8 rue Oberkampf, 75011 Paris' },
  });
}
