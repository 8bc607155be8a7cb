import type { Wording } from './wording';

export const profile = {
  title: ['Profile', 'Profil'],
  editDetails: ['Edit your details', 'Modifier vos coordonnées'],
  company: ['Company', 'Entreprise'],
  language: ['Language', 'Langue'],
  security: ['Security', 'Sécurité'],
  currentPassword: ['Current password', 'Mot de passe actuel'],
  changePassword: ['Change your password', 'Changer de mot de passe'],
  changePasswordHint: [
    'Your other devices are signed out.',
    'Vos autres appareils sont déconnectés.',
  ],
  startTwoFactor: ['Switch on two-factor sign-in', 'Activer la double authentification'],
  startTwoFactorHint: [
    'Adds a code from an authenticator app.',
    'Ajoute un code fourni par une application.',
  ],
  stopTwoFactor: ['Switch off two-factor sign-in', 'Désactiver la double authentification'],
  stopTwoFactorHint: [
    'Your password alone will open the account.',
    'Votre mot de passe suffira à ouvrir le compte.',
  ],
  renewRecoveryCodes: ['Get new recovery codes', 'Obtenir de nouveaux codes de secours'],
  renewRecoveryCodesHint: ['The old ones stop working.', 'Les anciens ne fonctionneront plus.'],
  twoFactorOn: ['Two-factor on', 'Double facteur'],
  continue: ['Continue', 'Continuer'],
  devices: ['Devices', 'Appareils'],
  phoneApp: ['App', 'Application'],
  since: ['Signed in {{when}}', 'Connexion le {{when}}'],
  thisDevice: ['This device', 'Cet appareil'],
  signOut: ['Sign out', 'Se déconnecter'],
  signOutDevice: ['Sign this device out', 'Déconnecter cet appareil'],
  signOutBody: [
    'Any work not yet sent stays on this device, and goes when you sign in again.',
    'Le travail non envoyé reste sur cet appareil et partira à votre prochaine connexion.',
  ],
  version: ['Aplomb {{version}}', 'Aplomb {{version}}'],
  credits: [
    'Addresses: Base Adresse Nationale and Etalab (Licence Ouverte 2.0), GeoNames (CC BY 4.0). Coasts: Natural Earth.',
    'Adresses : Base Adresse Nationale et Etalab (Licence Ouverte 2.0), GeoNames (CC BY 4.0). Côtes : Natural Earth.',
  ],
} as const satisfies Wording;
