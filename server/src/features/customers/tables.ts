import type { Customer } from '@aplomb/domain/customers/customer';
import type { Site } from '@aplomb/domain/customers/site';
import type { Row } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    customers: Row<Customer, Exclude<keyof Customer, 'name'>>;
    sites: Row<Site, 'accessNotes' | 'contactName'>;
  }
}
