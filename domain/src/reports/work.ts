import { Duration } from 'luxon';
import type { Photo } from '../interventions/captures';
import type { JobRecord } from '../interventions/record';
import { unitNames } from '../materials/priceList';
import { dotted } from '../text/dotted';
import type { Voice } from './voice';

export interface ReportPassage {
  text: string;
  /** When it was spoken and for how long. Empty for typed text. */
  spoken: string;
  late: string;
}

export function passagesOf(
  job: JobRecord,
  { words, language, moment, lateMark }: Voice,
): ReportPassage[] {
  const entries = job.reportEntries.map(({ id, text, audioKey, durationSec, createdAt }) => {
    const length = durationSec
      ? Duration.fromObject({ seconds: durationSec }).toFormat(' (m:ss)')
      : '';
    const spoken = `${text ? words.dictated : words.recorded} ${moment(createdAt)}${length}`;
    return { text: text ?? '', spoken: audioKey ? spoken : '', late: lateMark(createdAt, id) };
  });
  const repairs = job.closedDefects.map(({ id, labels, closingNote, closedAt }) => ({
    text: dotted(words.defectClosed, labels[language], closingNote),
    spoken: '',
    late: lateMark(closedAt, id),
  }));
  return [...entries, ...repairs];
}

export interface ReportPhoto {
  id: string;
  fileKey: string;
  label: string;
  caption: string;
  late: string;
}

export interface ReportPhotos {
  /** The first before with the first after, and so on. */
  pairs: ReportPhoto[][];
  unpaired: ReportPhoto[];
}

export function photosOf(job: JobRecord, { words, moment, lateMark }: Voice): ReportPhotos {
  const taken = (kind: Photo['kind']): ReportPhoto[] =>
    job.photos
      .filter((photo) => photo.kind === kind)
      .map(({ id, fileKey, takenAt, caption }) => ({
        id,
        fileKey,
        label: words[kind],
        caption: dotted(moment(takenAt), caption),
        late: lateMark(takenAt, id),
      }));
  const [before, after] = [taken('before'), taken('after')];
  const pairs = before.flatMap((photo, rank) => (after[rank] ? [[photo, after[rank]]] : []));
  return { pairs, unpaired: [...before.slice(pairs.length), ...after.slice(pairs.length)] };
}

export interface ReportMaterial {
  name: string;
  quantity: string;
  late: string;
}

export function materialsOf(
  job: JobRecord,
  { language, formats, lateMark }: Voice,
): ReportMaterial[] {
  return job.materials.map(({ id, names, quantity, unit, createdAt }) => ({
    name: names[language],
    quantity:
      `${formats.number(quantity)} ${unit === 'piece' ? '' : unitNames[unit][language]}`.trim(),
    late: lateMark(createdAt, id),
  }));
}
