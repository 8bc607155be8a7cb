import type { Wording } from './wording';

export const privacy = {
  title: ['Data and privacy', 'Vie privée'],
  request: ['A customer’s request', 'Demande d’un client'],
  requestHint: [
    'Find the customer to give them a copy of their data, or to erase it.',
    'Cherchez le client pour lui remettre une copie de ses données, ou pour les effacer.',
  ],
  sites_one: ['site', 'site'],
  sites_other: ['sites', 'sites'],
  jobs_one: ['intervention', 'intervention'],
  jobs_other: ['interventions', 'interventions'],
  files_one: ['file', 'fichier'],
  files_other: ['files', 'fichiers'],
  invoices_one: ['invoice', 'facture'],
  invoices_other: ['invoices', 'factures'],
  download: ['Download their data', 'Télécharger ses données'],
  goes: ['What goes', 'Ce qui disparaît'],
  goesBody: [
    'Name, contact details, sites, notes, photos, recordings, signatures, readings, reports, reviews, quotes and messages, and their traces in timelines, search, the audit log and on phones.',
    'Nom, coordonnées, sites, notes, photos, enregistrements, signatures, mesures, rapports, avis, devis et messages, ainsi que leurs traces dans les chronologies, la recherche, le journal d’audit et les téléphones.',
  ],
  stays: ['What stays', 'Ce qui reste'],
  staysBody: [
    'Each job’s number, trade, dates and technician. Invoices keep their number and totals, with the personal details replaced, in the PDF too.',
    'Le numéro, le métier, les dates et le technicien de chaque intervention. Les factures gardent numéro et totaux ; leurs mentions personnelles sont remplacées, PDF compris.',
  ],
  openJobs_one: [
    '{{count}} open job will be cancelled.',
    '{{count}} intervention ouverte sera annulée.',
  ],
  openJobs_other: [
    '{{count}} open jobs will be cancelled.',
    '{{count}} interventions ouvertes seront annulées.',
  ],
  unbilledJobs_one: [
    '{{count}} completed job has no invoice, and can get none afterwards.',
    '{{count}} intervention terminée n’est pas facturée, et ne pourra plus l’être.',
  ],
  unbilledJobs_other: [
    '{{count}} completed jobs have no invoice, and can get none afterwards.',
    '{{count}} interventions terminées ne sont pas facturées, et ne pourront plus l’être.',
  ],
  unpaidInvoices_one: [
    '{{count}} invoice is unpaid. You will no longer be able to chase it from here.',
    '{{count}} facture est impayée. Vous ne pourrez plus la relancer d’ici.',
  ],
  unpaidInvoices_other: [
    '{{count}} invoices are unpaid. You will no longer be able to chase them from here.',
    '{{count}} factures sont impayées. Vous ne pourrez plus les relancer d’ici.',
  ],
  downloadFirst: [
    'The law wants the original invoices kept for ten years. Download the data, which holds them, before erasing.',
    'La loi impose de conserver dix ans les factures originales. Téléchargez les données, qui les contiennent, avant d’effacer.',
  ],
  erase: ['Erase this customer', 'Effacer ce client'],
  eraseTitle: ['Erase {{name}}?', 'Effacer {{name}} ?'],
  eraseBody: ['This cannot be undone.', 'C’est irréversible.'],
  eraseConfirm: ['Erase for good', 'Effacer définitivement'],
  erasedOn: [
    'This customer’s data was erased on {{date}}.',
    'Les données de ce client ont été effacées le {{date}}.',
  ],
  company: ['All your company’s data', 'Toutes les données de l’entreprise'],
  companyHint: [
    'One ZIP with every record as JSON, and every photo, recording and PDF. Passwords and authenticator keys are left out.',
    'Un ZIP avec chaque fiche en JSON et tous les fichiers : photos, enregistrements, PDF. Mots de passe et clés d’authentification en sont exclus.',
  ],
  exportAll: ['Export everything', 'Tout exporter'],
  staff: ['Your staff', 'Votre équipe'],
  staffHint: [
    'Positions are deleted after 30 days. Someone who has left can be anonymised from Team, once deactivated.',
    'Les positions sont supprimées après 30 jours. Une personne partie peut être anonymisée depuis Équipe, une fois désactivée.',
  ],
} as const satisfies Wording;
