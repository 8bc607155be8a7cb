import type { Wording } from './wording';

export const company = {
  title: ['Settings', 'Réglages'],
  details: ['Company', 'Entreprise'],
  name: ['Company name', 'Nom de l’entreprise'],
  country: ['Country', 'Pays'],
  timeZone: ['Time zone', 'Fuseau horaire'],
  timeZoneHint: [
    'Every time is shown in this zone, on every device.',
    'Toutes les heures s’affichent dans ce fuseau, sur tous les appareils.',
  ],
  vatNumber: ['VAT number', 'Numéro de TVA'],
  address: ['Address', 'Adresse'],
  phone: ['Phone', 'Téléphone'],
  email: ['Email', 'E-mail'],
  emailHint: ['Customers’ replies go here.', 'Les réponses des clients arrivent ici.'],
  language: ['Language for customers', 'Langue pour les clients'],
  languageHint: [
    'Of reports, invoices and messages, unless a customer has their own.',
    'Celle des rapports, factures et messages, sauf choix propre au client.',
  ],
  trades: ['Your trades', 'Vos métiers'],
  allTrades: ['All trades', 'Tous les métiers'],
  tradesHint: [
    'Each brings its job types, checklists and parts.',
    'Chacun apporte ses types d’intervention, contrôles et pièces.',
  ],
  inTheField: ['In the field', 'Sur le terrain'],
  requireSignature: ['Require the customer’s signature', 'Exiger la signature du client'],
  requireSignatureHint: [
    'A job cannot be completed without it.',
    'Sans elle, une intervention ne peut pas être terminée.',
  ],
  shareSiteHistory: ['Share site history', 'Partager l’historique des sites'],
  shareSiteHistoryHint: [
    'Technicians also read colleagues’ completed visits at sites where they hold an open job.',
    'Les techniciens lisent aussi les visites terminées de leurs collègues, là où ils ont une intervention ouverte.',
  ],
  server: ['Set up on this server', 'Configuré sur ce serveur'],
  emails: ['Email', 'E-mails'],
  emailsOn: [
    'Reports, invoices and invitations go by SMTP.',
    'Rapports, factures et invitations partent par SMTP.',
  ],
  emailsOff: [
    'No email can go until the operator sets SMTP_URL.',
    'Aucun e-mail ne part tant que l’exploitant n’a pas défini SMTP_URL.',
  ],
  texts: ['Texts', 'SMS'],
  textsOn: ['Texts go through your gateway.', 'Les SMS passent par votre passerelle.'],
  textsOff: [
    'No text can go until the operator sets SMS_GATEWAY_URL.',
    'Aucun SMS ne part tant que l’exploitant n’a pas défini SMS_GATEWAY_URL.',
  ],
  maps: ['Google map', 'Carte Google'],
  mapsOn: ['Google draws the map.', 'Google dessine la carte.'],
  mapsOff: [
    'Optional. Aplomb draws its own map from address data.',
    'Facultatif. Aplomb dessine sa propre carte à partir des adresses.',
  ],
  setUp: ['Set up', 'Configuré'],
  notSetUp: ['Not set up', 'Non configuré'],
  more: ['Documents and data', 'Documents et données'],
  billing: ['Billing details', 'Mentions légales'],
  billingHint: [
    'Legal details, insurance, terms and bank account',
    'Identité, assurance, conditions et coordonnées bancaires',
  ],
  report: ['Letterhead and report', 'En-tête et rapport'],
  reportHint: ['Logo, colour, footer and sections', 'Logo, couleur, pied de page et rubriques'],
  messages: ['Messages to customers', 'Messages aux clients'],
  messagesHint: [
    'Confirmation, reminder, changes and arrival',
    'Confirmation, rappel, changements et arrivée',
  ],
  data: ['Data and privacy', 'Vie privée'],
  dataHint: ['Exports and erasure requests', 'Exports et demandes d’effacement'],
} as const satisfies Wording;
