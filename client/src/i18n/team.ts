import type { Wording } from './wording';

export const team = {
  title: ['Team', 'Équipe'],
  invite: ['Invite someone', 'Inviter quelqu’un'],
  sendInvitation: ['Send the invitation', 'Envoyer l’invitation'],
  name: ['Name', 'Nom'],
  email: ['Email', 'E-mail'],
  phone: ['Phone', 'Téléphone'],
  phoneHint: [
    'An assignment left unseen is texted here.',
    'Une affectation non vue y est renvoyée par SMS.',
  ],
  role: ['Role', 'Rôle'],
  role_admin: [
    'Everything, with the team, registers, audit log and settings.',
    'Tout, y compris l’équipe, les registres, l’audit et les réglages.',
  ],
  role_planner: [
    'Planning, customers, history and billing.',
    'Planning, clients, historique et facturation.',
  ],
  role_technician: ['Their own jobs, with no prices.', 'Ses propres interventions, sans les prix.'],
  worksInField: ['Also works in the field', 'Intervient aussi sur le terrain'],
  worksInFieldHint: [
    'Can be booked, and gets Today.',
    'Peut être planifié et dispose de Ma journée.',
  ],
  skills: ['Skills', 'Compétences'],
  noSkills: [
    'No skill yet, so never suggested for a job.',
    'Aucune compétence : jamais proposé pour une intervention.',
  ],
  homeBase: ['Home base', 'Point de départ'],
  homeBaseHint: [
    'Distances are measured from here when there is no recent position.',
    'Les distances partent d’ici en l’absence de position récente.',
  ],
  homeUnplaced: [
    'Not on the map, so distances are unknown.',
    'Adresse non située : distances inconnues.',
  ],
  access: ['Access', 'Accès'],
  signIn: ['Sign-in', 'Connexion'],
  twoFactor: ['Password and authenticator', 'Mot de passe et code'],
  passwordOnly: ['Password', 'Mot de passe'],
  joined: ['Joined', 'Arrivée'],
  state_active: ['Active', 'Actif'],
  state_invited: ['Invited', 'Invité'],
  state_expired: ['Invitation expired', 'Invitation expirée'],
  state_inactive: ['Deactivated', 'Désactivé'],
  invitedUntil: [
    'The invitation works until {{date}}.',
    'L’invitation est valable jusqu’au {{date}}.',
  ],
  invitationReady: ['Invitation ready', 'Invitation prête'],
  invitationEmailed: [
    'It is being emailed to {{email}}. You can also pass this link on yourself.',
    'Elle part par e-mail à {{email}}. Vous pouvez aussi transmettre ce lien vous-même.',
  ],
  invitationNotEmailed: [
    'This server sends no email, so pass this link on to {{email}} yourself.',
    'Ce serveur n’envoie pas d’e-mail : transmettez vous-même ce lien à {{email}}.',
  ],
  inviteAgain: ['Send the invitation again', 'Renvoyer l’invitation'],
  withdraw: ['Withdraw the invitation', 'Retirer l’invitation'],
  withdrawBody: [
    'The link sent to {{email}} will stop working.',
    'Le lien envoyé à {{email}} ne fonctionnera plus.',
  ],
  resetAuthenticator: ['Reset the authenticator', 'Réinitialiser le second facteur'],
  resetBody: [
    '{{name}} is signed out everywhere, and their codes stop working. Make sure that it is really they who ask.',
    '{{name}} perd toutes ses sessions et ses codes. Assurez-vous que la demande vient bien de cette personne.',
  ],
  deactivate: ['Deactivate', 'Désactiver'],
  deactivateBody: [
    '{{name}} is signed out at once. Unsent work stays on their phone, and is sent if they are let back in.',
    '{{name}} perd aussitôt son accès. Le travail non envoyé reste sur son téléphone et partira en cas de réactivation.',
  ],
  underWay: ['Under way now: {{titles}}.', 'En cours : {{titles}}.'],
  coming_one: [
    '{{count}} coming job goes back to “To plan”.',
    '{{count}} intervention à venir retourne dans « À planifier ».',
  ],
  coming_other: [
    '{{count}} coming jobs go back to “To plan”.',
    '{{count}} interventions à venir retournent dans « À planifier ».',
  ],
  anonymise: ['Anonymise', 'Anonymiser'],
  anonymiseBody: [
    'The name, contact details, positions, absences and qualifications of {{name}} are erased for good. Their jobs and issued reports stay.',
    'Le nom, les coordonnées, les positions, les absences et les qualifications de {{name}} sont effacés définitivement. Ses interventions et les rapports émis restent.',
  ],
  reactivate: ['Let back in', 'Réactiver'],
  alone: ['It is just you so far', 'Vous êtes seul pour l’instant'],
  aloneHint: [
    'Invite your technicians and planners. Each gets a link by email.',
    'Invitez vos techniciens et planificateurs. Chacun reçoit un lien par e-mail.',
  ],
  seePlan: ['Their week', 'Sa semaine'],
} as const satisfies Wording;
