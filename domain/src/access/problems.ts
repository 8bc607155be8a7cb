import { Problem } from '../api/problem';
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
  emailTaken: (): Problem =>
    new Problem(409, 'email_taken', emailTaken, { fields: { email: emailTaken } }),
};
