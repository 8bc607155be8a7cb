import {
  customerMessageKinds,
  type MessageSwitches,
} from '@aplomb/domain/notifications/customerMessages';
import type { Row } from '../../db/tables';
import type { Tenant } from '../../db/tenant';

declare module '../../db/tables' {
  interface Tables {
    customerMessageSwitches: Row<MessageSwitches>;
  }
}

const allOn: MessageSwitches = { confirmation: true, reminder: true, change: true, arrival: true };

export async function readSwitches({ db }: Tenant): Promise<MessageSwitches> {
  return (
    (await db
      .selectFrom('customerMessageSwitches')
      .select(customerMessageKinds)
      .executeTakeFirst()) ?? allOn
  );
}

export async function updateSwitches(
  tenant: Tenant,
  changes: Partial<MessageSwitches>,
): Promise<MessageSwitches> {
  const switches = { ...(await readSwitches(tenant)), ...changes };
  await tenant.db
    .insertInto('customerMessageSwitches')
    .values(switches)
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet(switches))
    .execute();
  return switches;
}

export async function customerMessageIsOn(
  tenant: Tenant,
  kind: keyof MessageSwitches,
): Promise<boolean> {
  return (await readSwitches(tenant))[kind];
}
