import type { Wording } from './wording';

export const access = {
  tagline: ['Plan it. Do it. Prove it.', 'Planifier. Intervenir. Prouver.'],
  email: ['Email', 'E-mail'],
  password: ['Password', 'Mot de passe'],
  showPassword: ['Show what is typed', 'Afficher la saisie'],
  hidePassword: ['Hide what is typed', 'Masquer la saisie'],
  signIn: ['Sign in', 'Se connecter'],
  code: ['Authenticator code', 'Code d’authentification'],
  codeHint: [
    'Enter the 6 digits that your authenticator app shows.',
    'Saisissez les 6 chiffres affichés par votre application d’authentification.',
  ],
  setUpHint: [
    'Scan this with an authenticator app, then enter the 6 digits it shows.',
    'Scannez ce code avec une application d’authentification, puis saisissez les 6 chiffres affichés.',
  ],
  qrCode: ['QR code for your authenticator', 'Code QR pour votre application'],
  typeKey: ['Or type this key', 'Ou saisissez cette clé'],
  verify: ['Verify', 'Vérifier'],
  startAgain: ['Start again', 'Recommencer'],
} as const satisfies Wording;
