import { MAX_DURATION_MIN } from '../interventions/intervention';
import { type Language, languages } from '../text/localized';
import type { JobTypeEntry, TradeEntry } from './trade';

const USUAL_DURATION_MIN = 60;
const MAX_TITLE_LENGTH = 120;

export interface Work {
  trade: Pick<TradeEntry, 'names' | 'skills'>;
  jobTypes: Pick<JobTypeEntry, 'names' | 'skills' | 'durationMin'>[];
}

interface JobDefaults {
  title: string;
  requiredSkills: string[];
  durationMin: number;
}

/** What job types add up to. With none, the job is an hour of its trade's first skill. */
export function combineJobTypes(
  trade: Work['trade'],
  jobTypes: Work['jobTypes'],
  language: Language,
): JobDefaults {
  const bare = {
    names: trade.names,
    skills: trade.skills
      .filter(({ archived }) => !archived)
      .slice(0, 1)
      .map(({ code }) => code),
    durationMin: USUAL_DURATION_MIN,
  };
  const parts = jobTypes.length > 0 ? jobTypes : [bare];
  const minutes = parts.reduce((sum, part) => sum + part.durationMin, 0);
  return {
    title: parts
      .map(({ names }) => names[language])
      .join(' + ')
      .slice(0, MAX_TITLE_LENGTH),
    requiredSkills: [...new Set(parts.flatMap(({ skills }) => skills))],
    durationMin: Math.min(minutes, MAX_DURATION_MIN),
  };
}

function isUsualTitle(title: string, { trade, jobTypes }: Work): boolean {
  return languages.some((language) => combineJobTypes(trade, jobTypes, language).title === title);
}

/** A title that the catalogue gave has a translation. One that someone typed stays as it is. */
export function translatedTitle(
  title: string,
  trade: TradeEntry,
  jobTypes: JobTypeEntry[],
  language: Language,
): string {
  return isUsualTitle(title, { trade, jobTypes })
    ? combineJobTypes(trade, jobTypes, language).title
    : title;
}

/** Other work brings its own title, skills and duration. A typed title and added skills stay. */
export function afterChangeOfWork(
  job: Omit<JobDefaults, 'durationMin'>,
  former: Work | undefined,
  next: Work | undefined,
  language: Language,
): Omit<JobDefaults, 'durationMin'> & Partial<JobDefaults> {
  const was = former && combineJobTypes(former.trade, former.jobTypes, language);
  const usual = next && combineJobTypes(next.trade, next.jobTypes, language);
  const typedTitle = former && isUsualTitle(job.title, former) ? '' : job.title;
  const addedSkills = job.requiredSkills.filter((skill) => !was?.requiredSkills.includes(skill));
  return {
    ...usual,
    title: typedTitle || (usual?.title ?? ''),
    requiredSkills: [...new Set([...(usual?.requiredSkills ?? []), ...addedSkills])],
  };
}
