import type { Company } from '@aplomb/domain/company/company';
import type { Row } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    companies: Row<
      Company,
      'vatNumber' | 'address' | 'phone' | 'requireSignature' | 'shareSiteHistory' | 'createdAt'
    >;
  }
}
