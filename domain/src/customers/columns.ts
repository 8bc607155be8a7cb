import { foldedWords } from '../text/fold';
import { both, type Localized } from '../text/localized';
import { type SheetField, sheetField } from './import';

/** The titles of our own export, and of the choices in the column matching. */
export const columnTitles: Record<SheetField, Localized> = {
  ignore: both('Do not import', 'Ne pas importer'),
  name: both('Name', 'Nom'),
  firstName: both('First name', 'Prénom'),
  company: both('Company name', 'Raison sociale'),
  kind: both('Customer type', 'Type de client'),
  phone: both('Phone', 'Téléphone'),
  mobile: both('Mobile', 'Portable'),
  email: both('Email', 'E-mail'),
  address: both('Site address', 'Adresse du site'),
  postcode: both('Postcode', 'Code postal'),
  town: both('Town', 'Ville'),
  country: both('Country', 'Pays'),
  billingAddress: both('Billing address', 'Adresse de facturation'),
  companyNumber: both('Company number', 'SIREN ou SIRET'),
  vatNumber: both('VAT number', 'Numéro de TVA'),
  language: both('Language', 'Langue'),
  consentSmsAt: both('Date of text consent', 'Date de l’accord SMS'),
  notes: both('Notes', 'Notes'),
  accessNotes: both('Access notes', 'Consignes d’accès'),
  gasMeterNumber: both('Gas meter number', 'Numéro du compteur de gaz'),
  contactName: both('Contact on site', 'Contact sur place'),
  contactPhone: both('Phone on site', 'Téléphone sur place'),
  lat: both('Latitude', 'Latitude'),
  lng: both('Longitude', 'Longitude'),
  precision: both('Pin precision', 'Précision du repère'),
  reference: both('Aplomb reference', 'Référence Aplomb'),
};

const otherTitles: Partial<Record<SheetField, string>> = {
  name: 'last name, surname, family name, full name, display name, nom de famille, nom complet, nom et prénom, nom ou raison sociale, nom du tiers, intitulé',
  firstName: 'firstname, given name, forename, prénoms',
  company:
    'company, business, business name, organisation, organization, société, entreprise, nom de la société, nom de l’entreprise, dénomination',
  kind: 'kind, type du tiers, third-party type',
  phone:
    'tel, phone number, telephone number, landline, home phone, work phone, fixe, tél fixe, téléphone fixe, numéro de téléphone, n° tél, n° de téléphone',
  mobile:
    'mobile phone, mobile number, cell, cell phone, gsm, tél portable, téléphone portable, tél mobile, téléphone mobile, numéro de portable',
  email: 'mail, mél, courriel, email address, adresse e-mail, adresse mail, adresse électronique',
  address:
    'address, address line, street, street address, house number, adresse, rue, voie, n° de rue, adresse postale, complément d’adresse, adresse du chantier, adresse d’intervention',
  postcode: 'cp, postal code, zip, zip code',
  town: 'city, commune, localité',
  billingAddress:
    'invoice address, billing street, billing postcode, billing zip, billing city, cp de facturation, code postal de facturation, ville de facturation',
  companyNumber:
    'siren, siret, n° siren, n° siret, numéro siren, numéro siret, registration number, identifiant professionnel, professional id',
  vatNumber: 'vat, vat id, vat no, n° tva, tva intracommunautaire, n° tva intracommunautaire',
  language: 'default language, langue par défaut',
  notes:
    'note, comment, comments, remarks, commentaire, commentaires, remarque, remarques, observations, note privée, note publique, private note, public note',
  accessNotes: 'access, door code, accès, digicode, code d’accès',
  gasMeterNumber: 'gas meter, meter number, compteur, compteur gaz, n° compteur',
  contactName: 'tenant, locataire, occupant',
  contactPhone: 'tenant phone, téléphone du locataire, tél locataire',
  lat: 'lat',
  lng: 'lng, lon',
};

const filler = /^(\d+|de|du|d|l|la|et|ou|of|on|s|clients?|customers?)$/;
const customerAlone = /^(clients?|customers?|tiers|contact)$/i;

/** A title's words run together, as written and in alphabetical order. */
function spellingsOf(title: string): string[] {
  const words = foldedWords(title.replace(/\d/g, '')).filter((word) => !filler.test(word));
  return [words.join(''), words.sort().join('')];
}

const fieldsBySpelling = new Map(
  sheetField.options.flatMap((field) => {
    const titles = [
      ...Object.values(columnTitles[field]),
      ...(otherTitles[field]?.split(',') ?? []),
    ];
    return titles.flatMap(spellingsOf).map((spelling) => [spelling, field] as const);
  }),
);

export function namesCustomers(fields: SheetField[]): boolean {
  return fields.includes('name') || fields.includes('company');
}

export function matchColumns(titles: string[]): SheetField[] {
  const fields = titles.map(
    (title) =>
      spellingsOf(title)
        .map((spelling) => fieldsBySpelling.get(spelling))
        .find(Boolean) ?? 'ignore',
  );
  // Beside a column of names, "Customer" is a code or a yes-or-no.
  const fallback = fields.includes('name')
    ? -1
    : titles.findIndex((title) => customerAlone.test(title));
  return fields.map((field, index) => (index === fallback ? 'name' : field));
}
