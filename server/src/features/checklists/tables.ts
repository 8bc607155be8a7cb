import type { ItemAnswer, JobChecklist } from '@aplomb/domain/checklists/checklist';
import type { ChecklistTemplate, Question } from '@aplomb/domain/checklists/template';
import type { Json, OptionalJson, Row } from '../../db/tables';

/** A job's checklist without its answers. */
export type Sheet = Omit<JobChecklist, 'items' | 'outcome' | 'completedAt'> & { items: Question[] };

export type StoredAnswer = ItemAnswer & { referenceCode: string; code: string; counts: boolean };

type WithItems<Columns> = Omit<Columns, 'items'> & { items: Json<Question[]> };

declare module '../../db/tables' {
  interface Tables {
    checklistVersions: Row<WithItems<ChecklistTemplate>>;
    jobChecklists: Row<WithItems<Sheet> & { interventionId: string }>;
    checklistAnswers: Row<
      Omit<StoredAnswer, 'value'> & {
        id: string;
        interventionId: string;
        siteId: string;
        unit: string | null;
        value: OptionalJson<ItemAnswer['value']>;
      }
    >;
  }
}
