import { foldedWords } from '../text/fold';
import type { Customer } from './customer';

type Details = Omit<Customer, 'id' | 'companyId' | 'deletedAt'>;

const keptInNotes = [
  'name',
  'phone',
  'email',
  'billingAddress',
  'companyNumber',
  'vatNumber',
] as const;

/** The same for two spellings of a name or an address, whatever the order of their words. */
export function gistOf(text: string | null | undefined): string {
  return foldedWords(text ?? '')
    .sort()
    .join(' ');
}

/** The kept record wins, the duplicate fills its gaps, and whatever differs goes into the notes. */
export function mergedDetails(kept: Customer, duplicate: Customer): Details {
  const phone = kept.phone ?? duplicate.phone;
  // Consent was given for a number, so it comes from the record that supplies the number.
  const { consentSms, consentSmsAt } = phone === kept.phone ? kept : duplicate;
  const displaced = keptInNotes
    .filter(
      (field) =>
        kept[field] && duplicate[field] && gistOf(kept[field]) !== gistOf(duplicate[field]),
    )
    .map((field) => duplicate[field]);
  const notes = new Set([kept.notes, duplicate.notes, displaced.join(' · ')]);
  return {
    name: kept.name,
    kind: duplicate.kind === 'business' ? 'business' : kept.kind,
    email: kept.email ?? duplicate.email,
    phone,
    consentSms,
    consentSmsAt,
    billingAddress: kept.billingAddress || duplicate.billingAddress,
    companyNumber: kept.companyNumber || duplicate.companyNumber,
    vatNumber: kept.vatNumber || duplicate.vatNumber,
    language: kept.language ?? duplicate.language,
    notes: [...notes].filter(Boolean).join('\n'),
    createdAt: kept.createdAt < duplicate.createdAt ? kept.createdAt : duplicate.createdAt,
  };
}
