import type { Wording } from './wording';

export const customerImport = {
  title: ['Import customers', 'Importer des clients'],
  start: ['Bring your customers in', 'Reprenez votre fichier clients'],
  startHint: [
    'A CSV file or an Excel workbook (.xlsx), up to 20 MB and 100,000 rows, in French or English.',
    'Un fichier CSV ou un classeur Excel (.xlsx), jusqu’à 20 Mo et 100 000 lignes, en français ou en anglais.',
  ],
  choose: ['Choose a file', 'Choisir un fichier'],
  chooseAnother: ['Choose another file', 'Choisir un autre fichier'],
  preview: ['You check it first', 'Vous vérifiez d’abord'],
  previewHint: [
    'Nothing is saved until you have seen the columns and the problems.',
    'Rien n’est enregistré avant que vous ayez vu les colonnes et les problèmes.',
  ],
  once: ['Nobody is added twice', 'Personne n’est ajouté deux fois'],
  onceHint: [
    'Customers you already have are recognised and left as they are.',
    'Les clients déjà présents sont reconnus et laissés tels quels.',
  ],
  consent: ['Consent is never assumed', 'L’accord n’est jamais présumé'],
  consentHint: [
    'Texts stay off, unless the file gives the date when the customer agreed.',
    'Les SMS restent désactivés, sauf si le fichier donne la date de l’accord du client.',
  ],
  rows_one: ['{{count, number}} row', '{{count, number}} ligne'],
  rows_other: ['{{count, number}} rows', '{{count, number}} lignes'],
  reading: ['Reading the file…', 'Lecture du fichier…'],
  created: ['new customers', 'nouveaux clients'],
  sites: ['new sites', 'nouveaux sites'],
  known: ['already known', 'déjà connus'],
  refused: ['refused', 'refusés'],
  columns: ['Columns', 'Colonnes'],
  column: ['Column {{number}}', 'Colonne {{number}}'],
  needsName: [
    'Choose the column that holds the customers’ names.',
    'Indiquez la colonne qui contient le nom des clients.',
  ],
  sample: ['The first new customers', 'Les premiers nouveaux clients'],
  problems: ['Problems', 'Problèmes'],
  row: ['Row {{row}}', 'Ligne {{row}}'],
  rowRefused: ['Row left out', 'Ligne ignorée'],
  valueLeftOut: ['Value left out', 'Valeur ignorée'],
  showMore: ['Show more', 'Afficher la suite'],
  nothingNew: [
    'This file adds nothing to your customers.',
    'Ce fichier n’ajoute rien à vos clients.',
  ],
  run_one: ['Import {{count, number}} customer', 'Importer {{count, number}} client'],
  run_other: ['Import {{count, number}} customers', 'Importer {{count, number}} clients'],
  runSites: ['Import the new sites', 'Importer les nouveaux sites'],
  importing: ['Importing…', 'Import en cours…'],
  interrupted: [
    'The import stopped. Start it again: nobody will be added twice.',
    'L’import s’est arrêté. Relancez-le : personne ne sera ajouté deux fois.',
  ],
  done: ['Import finished', 'Import terminé'],
  doneHint: [
    'New sites are being placed on the map. You can carry on working.',
    'Les nouveaux sites sont en train d’être placés sur la carte. Vous pouvez continuer à travailler.',
  ],
  seeCustomers: ['See the customers', 'Voir les clients'],
} as const satisfies Wording;
