import type { Wording } from './wording';

export const timeline = {
  title: ['Timeline', 'Chronologie'],
  synced: ['Done offline, synced {{when}}', 'Fait hors ligne, synchronisé {{when}}'],
  atTime: ['at {{time}}', 'à {{time}}'],
  onDate: ['on {{date}}', 'le {{date}}'],
  quoted: ['“{{words}}”', '« {{words}} »'],
  field: ['{{label}}: {{value}}', '{{label}} : {{value}}'],
  nothing: ['none', 'aucun'],

  logged: ['{{who}} logged the job', '{{who}} a créé l’intervention'],
  loggedEmergency: ['{{who}} logged an emergency', '{{who}} a créé une urgence'],
  bookedFor: [
    'Assigned to {{technician}} for {{date}}',
    'Attribuée à {{technician}} pour le {{date}}',
  ],
  assigned: ['{{who}} assigned it to {{technician}}', '{{who}} l’a attribuée à {{technician}}'],
  reassigned: [
    '{{who}} reassigned it to {{technician}}',
    '{{who}} l’a réattribuée à {{technician}}',
  ],
  unassigned: ['{{who}} took it back from its technician', '{{who}} l’a retirée à son technicien'],
  moved: ['{{who}} moved it', '{{who}} l’a déplacée'],
  dated: ['{{who}} gave it a date', '{{who}} lui a donné une date'],
  edited: ['{{who}} edited it', '{{who}} l’a modifiée'],
  seen: ['{{who}} saw the assignment', '{{who}} a vu l’affectation'],

  status_draft: ['{{who}} put it back among the drafts', '{{who}} l’a remise en brouillon'],
  status_scheduled: ['{{who}} scheduled it', '{{who}} l’a planifiée'],
  status_en_route: ['{{who}} set off', '{{who}} a pris la route'],
  status_in_progress: [
    '{{who}} arrived and started work',
    '{{who}} a commencé le travail sur place',
  ],
  status_completed: ['{{who}} completed it', '{{who}} l’a terminée'],
  status_postponed: ['{{who}} postponed it', '{{who}} l’a reportée'],
  status_cancelled: ['{{who}} cancelled it', '{{who}} l’a annulée'],
  reopened: ['{{who}} reopened it', '{{who}} l’a rouverte'],

  change_title: ['Title', 'Titre'],
  change_type: ['Trade', 'Métier'],
  change_jobTypes: ['Work', 'Travaux'],
  change_requiredSkills: ['Skills', 'Compétences'],
  change_priority: ['Priority', 'Priorité'],
  change_plannedStart: ['Start', 'Début'],
  change_durationMin: ['Duration', 'Durée'],
  change_dueBy: ['Due by', 'Échéance'],
  change_description: ['Description', 'Description'],
  change_orderReference: ['Order reference', 'Référence de commande'],
  change_customerName: ['Customer', 'Client'],
  change_siteAddress: ['Site', 'Site'],
  change_technicianName: ['Technician', 'Technicien'],

  photo_before_one: ['{{who}} took a before photo', '{{who}} a pris une photo avant'],
  photo_before_other: [
    '{{who}} took {{count}} before photos',
    '{{who}} a pris {{count}} photos avant',
  ],
  photo_after_one: ['{{who}} took an after photo', '{{who}} a pris une photo après'],
  photo_after_other: [
    '{{who}} took {{count}} after photos',
    '{{who}} a pris {{count}} photos après',
  ],
  photoRemoved: ['{{who}} removed a photo', '{{who}} a retiré une photo'],
  typed: ['{{who}} wrote in the report', '{{who}} a rédigé le compte rendu'],
  dictated: [
    '{{who}} dictated the report ({{length}})',
    '{{who}} a dicté le compte rendu ({{length}})',
  ],
  reportRemoved: [
    '{{who}} removed part of the report',
    '{{who}} a retiré une partie du compte rendu',
  ],
  signedBy: ['Signed by {{signer}}', 'Signé par {{signer}}'],
  signed: ['Signed by the customer', 'Signé par le client'],
  checklist: ['{{who}} filled in {{name}}', '{{who}} a rempli {{name}}'],
  danger: ['{{who}} found a danger: {{label}}', '{{who}} a constaté un danger : {{label}}'],
  material_added: ['{{who}} added materials', '{{who}} a ajouté des fournitures'],
  material_edited: ['{{who}} corrected materials', '{{who}} a corrigé des fournitures'],
  material_removed: ['{{who}} removed materials', '{{who}} a retiré des fournitures'],
  labour: [
    '{{who}} corrected the labour to {{duration}}',
    '{{who}} a corrigé la main-d’œuvre à {{duration}}',
  ],
  labourReset: [
    '{{who}} set the labour back to the time on site',
    '{{who}} a ramené la main-d’œuvre au temps sur place',
  ],
  equipment_saved: ['{{who}} recorded equipment', '{{who}} a renseigné un équipement'],
  equipment_linked: [
    '{{who}} linked equipment to the job',
    '{{who}} a lié un équipement à l’intervention',
  ],
  equipment_unlinked: [
    '{{who}} unlinked equipment from the job',
    '{{who}} a délié un équipement de l’intervention',
  ],
  defectClosed: ['{{who}} closed a defect: {{label}}', '{{who}} a levé une anomalie : {{label}}'],
  followUp: ['Follow-up {{number}} drafted', 'Suite {{number}} créée en brouillon'],

  halted: ['{{who}} could not go on', '{{who}} n’a pas pu continuer'],
  arrivalSkipped: [
    'No arrival text: the arrival was synced {{duration}} late',
    'Pas de SMS d’arrivée : l’arrivée a été synchronisée avec {{duration}} de retard',
  ],
  conflict: [
    '{{who}} worked without knowing of the office’s changes',
    '{{who}} a travaillé sans connaître les changements du bureau',
  ],
  overruled: [
    '{{who}} set it to “{{status}}”, but the office’s plan stood',
    '{{who}} l’a passée à « {{status}} », mais le plan du bureau a prévalu',
  ],
  keep_plan: ['{{who}} kept the office’s plan', '{{who}} a maintenu le plan du bureau'],
  accept_work: ['{{who}} accepted the work as done', '{{who}} a accepté le travail réalisé'],

  reportBuilt: ['Report PDF built, version {{version}}', 'Rapport PDF établi, version {{version}}'],
  reportFailed: [
    'Version {{version}} of the report could not be built',
    'La version {{version}} du rapport n’a pas pu être établie',
  ],
  reviewed: ['The customer gave {{stars}}', 'Le client a donné {{stars}}'],
  billing_issued: ['{{who}} issued {{number}}', '{{who}} a émis {{number}}'],
  billing_accepted: [
    '{{who}} marked {{number}} as accepted',
    '{{who}} a noté l’acceptation de {{number}}',
  ],
  billing_planned: [
    '{{who}} made this job from {{number}}',
    '{{who}} a créé l’intervention à partir de {{number}}',
  ],
  billing_paid: [
    '{{who}} marked {{number}} as paid',
    '{{who}} a enregistré le paiement de {{number}}',
  ],
  billing_unpaid: [
    '{{who}} marked {{number}} as unpaid',
    '{{who}} a retiré le paiement de {{number}}',
  ],
  billing_void: ['{{who}} voided {{number}}', '{{who}} a annulé {{number}}'],
  waived: ['{{who}} marked it as no charge', '{{who}} l’a marquée sans frais'],
  charged: ['{{who}} put it back in “To invoice”', '{{who}} l’a remise dans « À facturer »'],
  noteAdded: ['{{who}} added an internal note', '{{who}} a ajouté une note interne'],
  noteRemoved: ['{{who}} removed an internal note', '{{who}} a retiré une note interne'],

  message_sent: ['{{subject}}: sent {{channel}}', '{{subject}} : envoi {{channel}}'],
  message_failed: [
    '{{subject}}: could not be sent {{channel}}',
    '{{subject}} : échec de l’envoi {{channel}}',
  ],
  by_push: ['in the app', 'dans l’application'],
  by_sms: ['by text', 'par SMS'],
  by_email: ['by email', 'par e-mail'],
} as const satisfies Wording;
