import type { Invitation, User } from '@aplomb/domain/team/user';
import { both } from '@aplomb/domain/text/localized';
import { issueToken } from '../../db/publicKeys';
import type { Acting } from '../../db/tenant';
import { composeEmail } from '../notifications/emailLayout';
import { queueMessage } from '../notifications/queue';
import { addMember } from './members';

const VALID_DAYS = 7;

export async function invite(
  acting: Acting,
  person: Invitation,
): Promise<User & { inviteUrl: string }> {
  const { company, services, user: host } = acting;
  const user = await addMember(acting, person);
  const token = await issueToken(acting, 'invitation', user.id, VALID_DAYS * 24 * 60);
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
  await queueMessage(acting, { recipient: user.email, template: 'invitation', content });
  return { ...user, inviteUrl };
}
