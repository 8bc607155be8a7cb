import type { Customer } from './customer';
import { gistOf } from './merge';
import type { Entry } from './sheetRow';

export interface KnownCustomer extends Pick<Customer, 'id' | 'name' | 'email' | 'phone'> {
  addresses: string[];
  reference?: string;
}

export interface Additions {
  customers: (Entry['customer'] & { id: string })[];
  sites: (NonNullable<Entry['site']> & { id: string; customerId: string })[];
  /** How many entries add nothing. */
  known: number;
}

type Traits = Omit<KnownCustomer, 'id'>;

/** Namesakes are common, so a name counts only with an email, a phone number or an address. */
function marksOf({ name, email, phone, addresses }: Traits): string[] {
  const gist = gistOf(name) || name;
  const details = [email, phone, ...addresses.map(gistOf)].filter(Boolean);
  return details.length > 0 ? details.map((detail) => `${gist}\n${detail}`) : [gist];
}

/** What a spreadsheet adds to the directory. A known customer gains sites, and is not changed. */
export function additionsOf(
  entries: Entry[],
  directory: KnownCustomer[],
  newId: () => string,
): Additions {
  const owners = new Map<string, Pick<KnownCustomer, 'id' | 'reference'>>();
  const places = new Set<string>();
  const placeOf = (id: string, address: string): string => `${id} ${gistOf(address)}`;
  const remember = (customer: KnownCustomer): void => {
    const marks = [...marksOf(customer), gistOf(customer.name), customer.reference ?? customer.id];
    for (const mark of marks) if (!owners.has(mark)) owners.set(mark, customer);
    for (const address of customer.addresses) places.add(placeOf(customer.id, address));
  };
  directory.forEach(remember);

  const additions: Additions = { customers: [], sites: [], known: 0 };
  for (const { customer, site, reference } of entries) {
    const { name, email, phone } = customer;
    const traits = { name, email, phone, addresses: site ? [site.address] : [] };
    // The address is tried first: of two records that fit, it finds the one with this site.
    const owner = [...(reference ? [reference] : []), ...marksOf(traits).reverse()]
      .map((mark) => owners.get(mark))
      .find((known) => known && (!known.reference || !reference || known.reference === reference));
    const id = owner?.id ?? newId();
    // Our own export lists each site once, so two rows at one address are two flats.
    const addsSite =
      site && (Boolean(reference && owner?.reference) || !places.has(placeOf(id, site.address)));

    if (!owner) additions.customers.push({ ...customer, id });
    if (addsSite) additions.sites.push({ ...site, id: newId(), customerId: id });
    if (!owner) remember({ ...traits, id, reference });
    else if (addsSite)
      remember({ ...traits, id, reference: owner.reference, email: null, phone: null });
    else additions.known++;
  }
  return additions;
}
