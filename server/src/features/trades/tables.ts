import type { JobTypeEntry, Skill, TradeEntry } from '@aplomb/domain/trades/trade';
import type { Localized } from '@aplomb/domain/text/localized';
import type { Json, Row } from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    trades: Row<Omit<TradeEntry, 'skills'> & { skills: Json<Skill[]> }>;
    jobTypes: Row<{ id: string } & Omit<JobTypeEntry, 'phrases'> & { phrases: Json<Localized[]> }>;
  }
}
