import { displayPhone } from '../customers/phone';
import { equipmentName } from '../equipment/names';
import type { JobRecord } from '../interventions/record';
import { dotted } from '../text/dotted';
import { LABOUR_KEY, type Voice } from './voice';

export interface ReportFact {
  label: string;
  value: string;
  detail?: string;
}

function known(
  label: string,
  value: string | false | null | undefined,
  detail?: string,
): ReportFact[] {
  return value ? [{ label, value, detail }] : [];
}

export function partiesOf(
  job: JobRecord,
  { words, language }: Voice,
  country: string,
): ReportFact[] {
  const { customer, site } = job;
  const address = site.address.replace(/,?\s*\n\s*/g, ', ');
  const [, street = address, town] =
    /^(.+?),?\s+(\d{4,5}\s\D+(?:cedex \d+)?)$/i.exec(address) ?? [];
  const showsMeter = job.checklists.some((checklist) => checklist.showsMeterNumber);
  const equipment = job.equipment
    .filter((piece) => piece.linked)
    .flatMap((piece) =>
      known(
        words.equipment,
        equipmentName(piece, language),
        dotted(piece.serial && `${words.serial} ${piece.serial}`, piece.location),
      ),
    );
  return [
    ...known(words.customer, customer.name, displayPhone(customer.phone ?? '', country)),
    ...known(words.site, street, dotted(town, site.contactName)),
    ...known(words.technician, job.technicianName),
    ...equipment,
    ...known(words.meter, showsMeter && site.gasMeterNumber),
    ...known(words.order, job.orderReference),
  ];
}

export function timesOf(job: JobRecord, { words, formats, moment, lateMark }: Voice): ReportFact[] {
  const step = (label: string, at: string | null): ReportFact[] => known(label, at && moment(at));
  return [
    ...step(words.planned, job.plannedStart),
    ...step(words.enRoute, job.enRouteAt),
    ...step(words.arrived, job.arrivedAt),
    ...step(words.completed, job.completedAt),
    ...known(words.onSite, job.completedAt && formats.duration(job.onSiteMin ?? 0)),
    ...known(
      words.labour,
      job.labour && formats.duration(job.labour.minutes),
      lateMark(null, LABOUR_KEY),
    ),
  ];
}
