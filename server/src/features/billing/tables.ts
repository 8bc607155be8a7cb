import type { Line, ListedDocument } from '@aplomb/domain/billing/document';
import type { Terms } from '@aplomb/domain/billing/terms';
import type { Language } from '@aplomb/domain/text/localized';
import type { GeneratedAlways } from 'kysely';
import type { Json, OptionalJson, Row } from '../../db/tables';
import type { Stationery } from '../letterhead/stationery';

/** The seller's side of a document, fixed at issue. It holds nothing of the customer. */
export interface Imprint {
  firm: Stationery;
  language: Language;
  zone: string;
  sellerDetails: string[];
  mentions: string[];
  insurance: string;
  iban: string;
  bic: string;
  sourceNumber: string | null;
  jobNumber: string | null;
}

export type Amounts = Omit<Line, 'desc'>;
type Worded = 'title' | 'notes' | 'place' | 'orderReference';

interface DocumentColumns extends Omit<ListedDocument, Worded | 'customerName' | 'lines'> {
  amounts: Json<Amounts[]>;
  imprint: OptionalJson<Imprint | null>;
  notificationId: string | null;
}

interface WordingColumns extends Pick<ListedDocument, Worded | 'id' | 'customerId'> {
  descriptions: string[];
  buyerName: string | null;
  buyerDetails: string[] | null;
}

declare module '../../db/tables' {
  interface Tables {
    billingTerms: Row<Terms>;
    documents: Row<DocumentColumns, 'status' | 'reverseCharge' | 'version' | 'createdAt'> & {
      listedAt: GeneratedAlways<string>;
    };
    documentWordings: Row<WordingColumns, Worded>;
  }
}
