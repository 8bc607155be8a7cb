import type { Download } from '@aplomb/domain/api/endpoint';
import type { ListedJob, Selection } from '@aplomb/domain/history/selection';
import { outcomeNames, priorityNames, statusNames } from '@aplomb/domain/interventions/names';
import { both } from '@aplomb/domain/text/localized';
import { dayOf } from '@aplomb/domain/time/calendar';
import { sql } from 'kysely';
import { auditAct } from '../../db/audit';
import type { Tenant } from '../../db/tenant';
import { type CsvColumn, csvDownload } from '../../http/csv';
import type { Visit } from '../../http/route';
import { readCatalogue } from '../trades/catalogue';
import { listedJobs, newestFirst } from './list';
import { selected } from './selection';
import { reportText } from './visits';

type Line = ListedJob & { report: string; rating: number | null };

const rating = sql<
  number | null
>`(select rating from reviews where intervention_id = interventions.id)`.as('rating');

async function columnsFor(tenant: Tenant): Promise<CsvColumn<Line>[]> {
  const { language, company } = tenant;
  const { trades } = await readCatalogue(tenant);
  // Sweden writes 2027-01-07 14:05, which Excel reads as a date in every language.
  const clock = new Intl.DateTimeFormat('sv', {
    timeZone: company.timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const time = (at: string | null): string | null => at && clock.format(new Date(at));
  const yesOrNo = (yes?: boolean): string =>
    (yes ? both('Yes', 'Oui') : both('No', 'Non'))[language];
  return [
    [both('Number', 'Numéro'), (job) => job.number],
    [both('Planned start', 'Début prévu'), (job) => time(job.plannedStart)],
    [both('Title', 'Titre'), (job) => job.title],
    [both('Customer', 'Client'), (job) => job.customerName],
    [both('Address', 'Adresse'), (job) => job.siteAddress],
    [both('Trade', 'Métier'), (job) => trades.get(job.type)?.names[language] ?? job.type],
    [both('Technician', 'Technicien'), (job) => job.technicianName],
    [both('Status', 'Statut'), (job) => statusNames[job.status][language]],
    [both('Priority', 'Priorité'), (job) => priorityNames[job.priority][language]],
    [both('Outcome', 'Résultat'), (job) => job.outcome && outcomeNames[job.outcome][language]],
    [both('Logged', 'Création'), (job) => time(job.createdAt)],
    [both('Arrived', 'Arrivée'), (job) => time(job.arrivedAt)],
    [both('Completed', 'Fin'), (job) => time(job.completedAt)],
    [both('Minutes on site', 'Minutes sur place'), (job) => job.onSiteMin],
    [both('Non-compliant', 'Non conforme'), (job) => yesOrNo(job.nonCompliant)],
    [both('Invoiced', 'Facturée'), (job) => yesOrNo(job.invoiced)],
    [both('Rating', 'Note'), (job) => job.rating],
    [both('Order reference', 'Référence de commande'), (job) => job.orderReference],
    [both('Description', 'Description'), (job) => job.description],
    [both('Report', 'Compte rendu'), (job) => job.report],
  ];
}

export function exportSpreadsheet(visit: Visit, selection: Selection): Promise<Download> {
  return visit.transact(async (acting) => {
    const { language, now, company } = acting;
    const condition = await selected(acting, selection);
    await auditAct(acting, 'export', 'intervention');
    return csvDownload<Line>({
      language,
      fileName: `interventions-${dayOf(now, company.timeZone)}.csv`,
      columns: await columnsFor(acting),
      read: (paging) =>
        visit.transact(({ db }) =>
          newestFirst(listedJobs(db, condition).select([reportText, rating]), paging),
        ),
    });
  });
}
