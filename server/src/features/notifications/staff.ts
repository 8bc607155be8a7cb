import type { Role } from '@aplomb/domain/access/roles';
import type { Localized } from '@aplomb/domain/text/localized';
import { anyOf } from '../../db/expressions';
import type { Tenant } from '../../db/tenant';
import type { PushPriority } from '../../services/pushSender';
import { queueMessage } from './queue';

export interface Notice {
  template: string;
  title: Localized;
  body: Localized;
  priority?: PushPriority;
  /** The screen that a tap opens. */
  link?: string;
  interventionId?: string;
  /** The colleague whom it names. */
  namedUserId?: string;
  /** Each person gets a notice with this key once. */
  onceKey?: string;
}

export const OFFICE: Role[] = ['admin', 'planner'];

/** Pushes a notice to one person, by id, or to everyone in some roles, each in their language. */
export async function notifyStaff(
  tenant: Tenant,
  to: string | Role[],
  notice: Notice,
): Promise<void> {
  const {
    template,
    interventionId,
    namedUserId,
    onceKey,
    priority = 'normal',
    link = null,
  } = notice;
  const people = await tenant.db
    .selectFrom('users')
    .select(['id', 'language'])
    .where('active', '=', true)
    .where((eb) => (typeof to === 'string' ? eb('id', '=', to) : eb('role', '=', anyOf(to))))
    .execute();

  for (const person of people) {
    const language = person.language ?? tenant.company.language;
    await queueMessage(tenant, {
      recipient: person.id,
      template,
      interventionId,
      userId: person.id,
      namedUserId,
      onceKey: onceKey && `${onceKey}:${person.id}`,
      content: {
        channel: 'push',
        title: notice.title[language],
        body: notice.body[language],
        priority,
        link,
      },
    });
  }
}
