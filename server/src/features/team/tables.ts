import type { User, WorkingHours } from '@aplomb/domain/team/user';
import type { OptionalJson, Row } from '../../db/tables';

interface UserColumns extends Omit<User, 'authSubject' | 'workingHours'> {
  workingHours: OptionalJson<WorkingHours>;
  passwordHash: string | null;
  totpSecret: string | null;
  totpLastStep: number;
  /** Their hashes. */
  recoveryCodes: string[];
  unlisted: boolean;
}

declare module '../../db/tables' {
  interface Tables {
    users: Row<
      UserColumns,
      | 'skills'
      | 'homeAddress'
      | 'worksInField'
      | 'active'
      | 'twoFactor'
      | 'totpLastStep'
      | 'recoveryCodes'
      | 'unlisted'
    >;
    sessions: Row<
      { id: string; userId: string; userAgent: string; createdAt: string; expiresAt: string },
      'createdAt'
    >;
  }
}
