import type { Row } from '../../db/tables';

export interface ReviewColumns {
  id: string;
  interventionId: string;
  openUntil: string;
  technicianId: string | null;
  rating: number | null;
  comment: string;
  submittedAt: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    reviews: Row<ReviewColumns, 'comment'>;
  }
}
