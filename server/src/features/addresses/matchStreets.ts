import { distanceKm, type Point } from '@aplomb/domain/addresses/place';
import type pg from 'pg';
import type { Match } from './matchTowns';
import type { TypedAddress } from './readAddress';
import { coreOf, likeness, spell, withoutLinks } from './spelling';

interface Candidate extends Point {
  name: string;
  spelling: string;
  town: string;
  postcode: string;
  /** The typed number's longitude and latitude, if the street has it. */
  house: [number, number] | null;
}

const SURE_FROM = 0.8;
const OFFERED_FROM = 0.6;

async function findCandidates(
  pool: pg.Pool,
  address: TypedAddress,
  near: Point | null,
): Promise<Candidate[]> {
  const { words, townWords, towns, postcode, number } = address;
  const street = words.slice(0, words.length - townWords);
  const { rows } = await pool.query<Candidate>({
    name: 'street_candidates',
    text: `select name, spelling, town, postcode, lat, lng, numbers -> $3::text as house from streets
      where core % $1 or core % $2 or core %> $1 or core % split_part($1, ' ', 1)
      order by greatest(similarity(core, $1), similarity(core, $2),
          0.8 * word_similarity($1, core), 0.8 * similarity(core, split_part($1, ' ', 1)))
        + 0.3 * (postcode = $4 or town = any($5))::int desc, point(lng, lat) <-> point($6, $7), size desc
      limit 30`,
    values: [
      coreOf(street).join(' '),
      coreOf(words).join(' '),
      number,
      postcode ?? '',
      towns.map(({ name }) => name),
      near?.lng,
      near?.lat,
    ],
  });
  return rows;
}

/** How well some typed words name a street: in full, without its small words, or only begun. */
function fit(typed: string[], name: string[], mayBeUnfinished: boolean): number {
  const begun = [name, withoutLinks(name), coreOf(name)].some((form) =>
    form.join('').startsWith(typed.join('')),
  );
  return Math.max(
    likeness(typed, name),
    0.97 * likeness(withoutLinks(typed), withoutLinks(name)),
    0.9 * likeness(typed, coreOf(name)),
    mayBeUnfinished && begun ? 0.79 : 0,
  );
}

/** Finds the run of words that best names the street. Each other word, but the town's, counts against. */
function bestRun(
  words: string[],
  street: Candidate,
): { fit: number; score: number; start: number; end: number } {
  const name = street.spelling.split(' ');
  const town = [...spell(street.town), 'france'];
  const inTown = (word: string): boolean =>
    town.some((part) => likeness([word], [part]) >= 0.6 || part.startsWith(word));
  const cost = (strays: string[]): number =>
    strays.reduce((sum, word) => sum + 0.02 * Math.min(word.length, 6), 0);
  const unexplained = words.map((word) => (inTown(word) ? '' : word));

  let best = { fit: 0, score: -Infinity, start: 0, end: 0 };
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= Math.min(words.length, start + name.length + 2); end++) {
      const runFit = fit(words.slice(start, end), name, start === 0 && end === words.length);
      const score = runFit - cost(words.slice(0, start)) - cost(unexplained.slice(end));
      if (score > best.score) best = { fit: runFit, score, start, end };
    }
  }
  return best;
}

function judge(
  street: Candidate,
  address: TypedAddress,
  near: Point | null,
): Match & { score: number } {
  const { words, towns, townWords, postcode, number } = address;
  const run = bestRun(words, street);
  // A town's name that ends a longer street name is part of that name.
  const townAt = words.length - townWords;
  const namesTown = townWords > 0 && (run.end <= townAt || run.start >= townAt);
  const inNamedTown =
    namesTown && towns.some((town) => likeness(spell(town.name), spell(street.town)) > 0.8);
  const samePostcode = postcode === street.postcode;
  // A long street crosses a city's districts, so a neighbouring postcode alone does not rule it out.
  const sameCity = inNamedTown && (!postcode || postcode.startsWith(street.postcode.slice(0, 2)));
  const elsewhere = !samePostcode && !sameCity && (namesTown || postcode !== null);

  const nearness = near ? 0.05 / (1 + distanceKm(near, street) / 20) : 0;
  const [lng, lat] = street.house ?? [street.lng, street.lat];
  return {
    label: `${number ?? ''} ${street.name}, ${street.postcode} ${street.town}`.trim(),
    lat,
    lng,
    precision: street.house ? 'housenumber' : 'street',
    score:
      run.score +
      nearness +
      (street.house ? 0.08 : 0) +
      (samePostcode ? 0.06 : 0) -
      (elsewhere ? 0.35 : 0),
    sure:
      run.fit >= SURE_FROM && run.score >= SURE_FROM - (samePostcode ? 0.3 : 0.05) && !elsewhere,
  };
}

export async function matchStreets(
  pool: pg.Pool,
  address: TypedAddress,
  near: Point | null,
): Promise<Match[]> {
  if (address.words.length === 0) return [];
  const candidates = await findCandidates(pool, address, near);
  const [best, ...others] = candidates
    .map((street) => judge(street, address, near))
    .filter(({ score }) => score >= OFFERED_FROM)
    .sort((a, b) => b.score - a.score);
  if (!best) return [];
  const hasTwin = others.some(
    (other) => other.sure && best.score - other.score < 0.02 && distanceKm(best, other) > 3,
  );
  return [{ ...best, hasTwin }, ...others];
}
