import type { Photo, ReportEntry, Signature } from '@aplomb/domain/interventions/captures';
import type { Row } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    photos: Row<Photo, 'authorId' | 'caption'>;
    reportEntries: Row<ReportEntry, 'authorId'>;
    signatures: Row<Signature, 'authorId'>;
  }
}
