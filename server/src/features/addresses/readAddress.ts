import { fold } from '@aplomb/domain/text/fold';
import { houseNumber, linkingWords, spell, streetKinds } from './spelling';
import type { Gazetteer, Town } from './towns';

export interface TypedAddress {
  number: string | null;
  postcode: string | null;
  country: string | null;
  /** What is left: the street and the town. */
  words: string[];
  /** The towns that the last words may name, and how many words that takes. */
  towns: Town[];
  townWords: number;
}

const MAX_WORDS = 16;

/** Building, floor, door and mailbox details, which say nothing of where the street is. */
const noise = [
  /\b\d+ ?(e|er|ere|eme|st|nd|rd|th)? (etage|etg|floor)\b( (gauche|droite|face))?/g,
  /\b(bat|batiment|esc|escalier|app|appt|apt|appartement|etage|porte|lot|hall|entree|bp|cs|code|digicode|flat|floor|building)\b[ .:]*(n ?° ?)?([a-z]?\d+[a-z]?|[a-z])\b(?!['’]| [aeiouyh][a-z])/g,
  /\b(rdc|rez.de.chaussee|fond de cour|cedex( \d\d?\b)?)/g,
  /(?<=\b(paris|lyon|marseille) )\d\d? ?(e|er|eme)?( arr\w*)?\W*$/g,
];

// Not the figures of a name, as in "rue du 8 Mai 1945".
const NUMBER =
  /(?:\bn ?[°o] ?)?(?<!\b(?:du|des) (?:\d+ [a-z]+ )?)\b(\d{1,4})(?: ?[-/] ?\d{1,4})?(?: ?(bis|ter|quater|[a-dqt])\b(?!['’]))?(?!\d|e\b|er\b|eme\b)/;

function townAtEnd(
  words: string[],
  gazetteer: Gazetteer,
): Pick<TypedAddress, 'towns' | 'townWords'> {
  for (let start = 0; start < words.length; start++) {
    const before = words[start - 1] ?? '';
    // "Rue de Lyon" is not in Lyon.
    if (linkingWords.has(before) || streetKinds.has(before)) continue;
    const towns = gazetteer.byName.get(words.slice(start).join(''));
    if (towns) return { towns, townWords: words.length - start };
  }
  return { towns: [], townWords: 0 };
}

export function readAddress(typed: string, gazetteer: Gazetteer): TypedAddress {
  let text = noise.reduce((rest, pattern) => rest.replace(pattern, ' '), fold(typed));
  const postcode = text.match(/(?<!\d)\d{5}(?!\d)/g)?.at(-1) ?? null;
  if (postcode) text = text.replace(postcode, ' ');
  const numbered = NUMBER.exec(text);
  const [whole = '', digits, repeat] = numbered ?? [];
  // What comes before "3 rue…" is a name or a building.
  const fromNumber = text.slice(numbered?.index);
  if (streetKinds.has(spell(fromNumber.slice(whole.length))[0] ?? '')) text = fromNumber;

  let words = spell(text.replace(NUMBER, ' ')).slice(-MAX_WORDS);
  let country: string | null = null;
  for (const length of [2, 1]) {
    const named = gazetteer.countries.get(words.slice(-length).join(''));
    // Only after a town or a postcode: "quai Anatole France" names no country.
    if (!named || !(postcode || townAtEnd(words.slice(0, -length), gazetteer).townWords)) continue;
    country = named;
    words = words.slice(0, -length);
    break;
  }
  return {
    number: digits ? houseNumber(digits, repeat) : null,
    postcode,
    country,
    words,
    ...townAtEnd(words, gazetteer),
  };
}
