import { outcomeNames, statusNames } from '../interventions/names';
import type { ReportFact } from '../reports/facts';
import type { Badge } from '../reports/voice';
import { dotted } from '../text/dotted';
import { both, type Language, type Localized } from '../text/localized';
import { dayOf } from '../time/calendar';
import { formatsFor } from '../time/formats';
import type { Selection } from './selection';
import { partsUsed, type SiteVisit } from './visit';

export interface BookletSubject {
  customer: string;
  site?: string;
  equipment?: string;
}

interface Setting {
  subject: BookletSubject;
  selection: Selection;
  trades: Map<string, { names: Localized }>;
  language: Language;
  zone: string;
  now: string;
}

interface Entry extends Record<
  'year' | 'date' | 'number' | 'title' | 'detail' | 'report' | 'parts',
  string
> {
  badges: Badge[];
  photos: { fileKey: string; caption: string }[];
}

/** Every word of a history PDF. */
interface Booklet extends Record<'kind' | 'issued' | 'title' | 'subtitle' | 'note', string> {
  language: Language;
  facts: ReportFact[];
  entries: Entry[];
}

const words = {
  kind: both('Intervention history', 'Historique des interventions'),
  count: both('Interventions', 'Interventions'),
  first: both('First', 'Première'),
  latest: both('Latest', 'Dernière'),
  onSite: both('Time on site', 'Temps sur place'),
  nonCompliant: both('Non-compliant', 'Non conforme'),
  openDefect: both('Open defect', 'Anomalie ouverte'),
  before: both('Before', 'Avant'),
  after: both('After', 'Après'),
  extract: both(
    'An extract: only the interventions that met the chosen filters.',
    'Extrait : seules les interventions répondant aux filtres choisis.',
  ),
};

function badgesOf(
  { status, outcome, nonCompliant, hasOpenDefect }: SiteVisit,
  language: Language,
): Badge[] {
  const badges: Badge[] = [
    { label: statusNames[status][language], tone: status === 'completed' ? 'green' : 'grey' },
  ];
  if (outcome && outcome !== 'resolved')
    badges.push({ label: outcomeNames[outcome][language], tone: 'amber' });
  if (nonCompliant) badges.push({ label: words.nonCompliant[language], tone: 'red' });
  if (hasOpenDefect) badges.push({ label: words.openDefect[language], tone: 'red' });
  return badges;
}

function entryOf(visit: SiteVisit, { subject, trades, language, zone }: Setting): Entry {
  const { shortDay, duration } = formatsFor(language, zone);
  const { number, title, report, listedAt, onSiteMin, photos } = visit;
  const ends = [
    photos.find(({ kind }) => kind === 'before'),
    photos.findLast(({ kind }) => kind === 'after'),
  ];
  return {
    number,
    title,
    report,
    year: dayOf(listedAt, zone).slice(0, 4),
    date: shortDay(listedAt),
    detail: dotted(
      trades.get(visit.type)?.names[language],
      visit.technicianName,
      onSiteMin !== null && duration(onSiteMin),
      !subject.site && visit.siteAddress,
    ),
    parts: partsUsed(visit, language),
    badges: badgesOf(visit, language),
    photos: ends.flatMap((photo) =>
      photo ? [{ fileKey: photo.fileKey, caption: words[photo.kind][language] }] : [],
    ),
  };
}

/** `visits` come newest first. */
export function bookletOf(visits: SiteVisit[], setting: Setting): Booklet {
  const { subject, selection, language, zone, now } = setting;
  const { date, longDate, duration } = formatsFor(language, zone);
  const dateOf = (visit?: SiteVisit): string => (visit ? date(visit.listedAt) : '–');
  const narrows = ([name, value]: [string, unknown]): boolean =>
    name === 'to'
      ? String(value) < dayOf(now, zone)
      : !['customerId', 'siteId', 'equipmentId'].includes(name);
  return {
    language,
    kind: words.kind[language],
    issued: longDate(now),
    title: subject.customer,
    subtitle: dotted(subject.equipment, subject.site),
    note: Object.entries(selection).some(narrows) ? words.extract[language] : '',
    facts: [
      { label: words.count[language], value: String(visits.length) },
      { label: words.first[language], value: dateOf(visits.at(-1)) },
      { label: words.latest[language], value: dateOf(visits[0]) },
      {
        label: words.onSite[language],
        value: duration(visits.reduce((total, { onSiteMin }) => total + (onSiteMin ?? 0), 0)),
      },
    ],
    entries: visits.map((visit) => entryOf(visit, setting)),
  };
}
