import type { Customer } from '@aplomb/domain/customers/customer';
import type { Site } from '@aplomb/domain/customers/site';
import type { Row } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    customers: Row<Customer, Exclude<keyof Customer, 'name'>>;
    customerSearch: Row<{ customerId: string; sortName: string; nameWords: string; words: string }>;
    sitesToPlace: Row<{ siteId: string }>;
    sites: Row<Site, 'accessNotes' | 'contactName'>;
  }
}
