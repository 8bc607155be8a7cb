import { fieldProblem, Problem } from '../api/problem';
import { both } from '../text/localized';

const emailTaken = both(
  'This email address already has an account.',
  'Cette adresse e-mail a déjà un compte.',
);

export const accessProblems = {
  wrongPassword: (): Problem =>
    new Problem(
      401,
      'wrong_password',
      both('The email or password is wrong.', 'L’e-mail ou le mot de passe est incorrect.'),
    ),
  wrongCode: (): Problem =>
    new Problem(
      401,
      'wrong_code',
      both('This code is wrong or was already used.', 'Ce code est incorrect ou a déjà servi.'),
    ),
  challengeExpired: (): Problem =>
    new Problem(
      401,
      'challenge_expired',
      both('This sign-in has expired. Start again.', 'Cette connexion a expiré. Recommencez.'),
    ),
  linkExpired: (): Problem =>
    new Problem(
      404,
      'link_expired',
      both(
        'This link has expired or was already used. Ask for a new one.',
        'Ce lien a expiré ou a déjà servi. Demandez-en un nouveau.',
      ),
    ),
  signUpClosed: (): Problem =>
    new Problem(
      403,
      'signup_closed',
      both(
        'This server takes no new companies. Ask your admin for an invitation.',
        'Ce serveur n’accepte pas de nouvelle entreprise. Demandez une invitation à votre administrateur.',
      ),
    ),
  tooManyTries: (retryAfterSec: number): Problem =>
    new Problem(429, 'too_many_tries', both('Too many tries.', 'Trop d’essais.'), {
      retryAfterSec,
    }),
  notYourPassword: (): Problem =>
    fieldProblem(
      'wrong_current_password',
      'currentPassword',
      both('This is not your password.', 'Ce n’est pas votre mot de passe.'),
    ),
  wrongSetUpCode: (): Problem =>
    fieldProblem('wrong_code', 'code', accessProblems.wrongCode().text),
  twoFactorRequired: (): Problem =>
    new Problem(
      409,
      'two_factor_required',
      both('Your role needs two-factor sign-in.', 'Votre rôle exige la double authentification.'),
    ),
  twoFactorOn: (): Problem =>
    new Problem(
      409,
      'two_factor_on',
      both('Two-factor sign-in is already on.', 'La double authentification est déjà activée.'),
    ),
  lastAdmin: (): Problem =>
    new Problem(
      409,
      'last_admin',
      both(
        'A company needs one active admin. Make someone else an admin first.',
        'Il faut au moins un administrateur actif. Nommez-en d’abord un autre.',
      ),
    ),
  notInvited: (): Problem =>
    new Problem(
      409,
      'not_invited',
      both('This person has no open invitation.', 'Cette personne n’a pas d’invitation en cours.'),
    ),
  emailTaken: (): Problem =>
    new Problem(409, 'email_taken', emailTaken, { fields: { email: emailTaken } }),
};
