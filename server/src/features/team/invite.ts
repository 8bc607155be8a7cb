import { accessProblems } from '@aplomb/domain/access/problems';
import type { Invited } from '@aplomb/domain/team/endpoints';
import type { Invitation, User } from '@aplomb/domain/team/user';
import { both } from '@aplomb/domain/text/localized';
import { addMinutes } from '@aplomb/domain/time/calendar';
import { issueToken, revokeKeys } from '../../db/publicKeys';
import type { Acting } from '../../db/tenant';
import { composeEmail } from '../notifications/emailLayout';
import { queueMessage } from '../notifications/queue';
import { addMember, updateMember } from './members';
import { readUser } from './queries';

const VALID_DAYS = 7;

async function readInvitee(acting: Acting, id: string): Promise<User> {
  const user = await readUser(acting, id);
  if (user.joinedAt || !user.active) throw accessProblems.notInvited();
  return user;
}

export async function sendInvitation(acting: Acting, { id }: { id: string }): Promise<Invited> {
  const { db, company, services, user: host } = acting;
  const user = await readInvitee(acting, id);
  const validMin = VALID_DAYS * 24 * 60;
  const invitationExpiresAt = addMinutes(acting.now, validMin);
  await db.updateTable('users').set({ invitationExpiresAt }).where('id', '=', id).execute();
  await revokeKeys(acting, 'invitation', id);
  const token = await issueToken(acting, 'invitation', id, validMin);
  const inviteUrl = `${services.settings.PUBLIC_URL}/invite/${token}`;

  const content = composeEmail(company.language, {
    senderName: company.name,
    subject: both(`Join ${company.name} on Aplomb`, `Rejoignez ${company.name} sur Aplomb`),
    paragraphs: [
      both(
        `${host.name} has invited you to the team of ${company.name}.`,
        `${host.name} vous invite dans l’équipe de ${company.name}.`,
      ),
    ],
    action: { label: both('Accept the invitation', 'Accepter l’invitation'), url: inviteUrl },
    footnote: both(
      `This link works for ${VALID_DAYS} days.`,
      `Ce lien est valable ${VALID_DAYS} jours.`,
    ),
  });
  await queueMessage(acting, {
    recipient: user.email,
    userId: id,
    namedUserId: host.id,
    template: 'invitation',
    content,
  });
  return { ...user, invitationExpiresAt, inviteUrl };
}

export async function invite(acting: Acting, person: Invitation): Promise<Invited> {
  return sendInvitation(acting, await addMember(acting, person));
}

/** The row stays, since jobs and the audit log may name it, but the address is free again. */
export async function withdrawInvitation(acting: Acting, { id }: { id: string }): Promise<User> {
  await readInvitee(acting, id);
  const user = await updateMember(acting, { id, active: false });
  await acting.db.updateTable('users').set({ unlisted: true }).where('id', '=', id).execute();
  await revokeKeys(acting, 'invitation', id);
  await revokeKeys(acting, 'email', id);
  return user;
}
