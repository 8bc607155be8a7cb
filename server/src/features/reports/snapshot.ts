import type { JobChecklist } from '@aplomb/domain/checklists/checklist';
import type { JobRecord } from '@aplomb/domain/interventions/record';
import { type ReportContent, reportContent } from '@aplomb/domain/reports/content';
import type { ReportFact } from '@aplomb/domain/reports/facts';
import type { OptionalSection } from '@aplomb/domain/reports/letterhead';
import { type Voice, voiceFor } from '@aplomb/domain/reports/voice';
import { dotted } from '@aplomb/domain/text/dotted';
import { tradeColors, type TradeIconName } from '@aplomb/domain/trades/trade';
import type { Tenant } from '../../db/tenant';
import { readLetterhead } from '../letterhead/letterhead';
import { pictureRatios, readStationery, type Stationery } from '../letterhead/stationery';
import { instrumentOn, qualificationsOn } from '../registers/asOf';
import { type Catalogue, readCatalogue } from '../trades/catalogue';
import { titleIn } from '../trades/jobDefaults';
import { sinceSigning } from './sinceSigning';

/** Everything that a report prints, fixed when the job is completed. */
export interface Snapshot extends ReportContent {
  zone: string;
  firm: Stationery;
  hiddenSections: OptionalSection[];
  trade: { names: string; icon: TradeIconName; color: string };
  credentials: ReportFact[];
  /** Each photo's width over its height. */
  ratios: Record<string, number>;
}

function tradeOf(catalogue: Catalogue, job: JobRecord, { language }: Voice): Snapshot['trade'] {
  const jobTypes = job.jobTypes.flatMap((code) => catalogue.jobTypes.get(code) ?? []);
  const trades = [job.type, ...jobTypes.map(({ trade }) => trade)].flatMap(
    (code) => catalogue.trades.get(code) ?? [],
  );
  const tradeNames = [...new Set(trades)].map(({ names }) => names[language]).join(' + ');
  const work = jobTypes.map(({ names }) => names[language]).join(' + ');
  const { icon = 'wrench', color = tradeColors.navy } = trades[0] ?? {};
  return { names: dotted(...[tradeNames, work].filter((name) => name !== job.title)), icon, color };
}

async function credentialsOf(
  tenant: Tenant,
  job: JobRecord,
  { words, formats, day }: Voice,
): Promise<ReportFact[]> {
  if (!job.technicianId || !job.requiredSkills.includes('welding')) return [];
  const held = await qualificationsOn(tenant, job.technicianId, day);
  if (held.length === 0) return [{ label: words.welding, value: words.noQualification }];
  return held.map(({ process, standard, validUntil }) => ({
    label: words.welding,
    value: dotted(process, standard),
    detail: `${words.validUntil} ${formats.longDate(validUntil)}`,
  }));
}

async function withCalibrations(
  tenant: Tenant,
  job: JobRecord,
  { day }: Voice,
): Promise<JobRecord> {
  const checklists: JobChecklist[] = [];
  for (const { instrument, ...checklist } of job.checklists) {
    checklists.push({
      ...checklist,
      instrument: instrument && (await instrumentOn(tenant, instrument, day)),
    });
  }
  return { ...job, checklists };
}

export async function takeSnapshot(tenant: Tenant, record: JobRecord): Promise<Snapshot> {
  const telling = { company: tenant.company, sinceSigning: await sinceSigning(tenant, record) };
  const voice = voiceFor(record, telling);
  const catalogue = await readCatalogue(tenant);
  const job = { ...record, title: titleIn(catalogue, record, voice.language) };
  const letterhead = await readLetterhead(tenant);
  return {
    ...reportContent(await withCalibrations(tenant, job, voice), telling),
    zone: tenant.company.timeZone,
    firm: await readStationery(tenant, voice.language, letterhead),
    hiddenSections: letterhead.hiddenSections,
    trade: tradeOf(catalogue, job, voice),
    credentials: await credentialsOf(tenant, job, voice),
    ratios: await pictureRatios(
      tenant,
      job.photos.map(({ fileKey }) => fileKey),
    ),
  };
}
