import type { JobNote } from '@aplomb/domain/history/story';
import type { Row } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    jobNotes: Row<Omit<JobNote, 'authorName'>, 'authorId' | 'createdAt'>;
  }
}
