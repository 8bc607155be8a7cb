import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const { resolve } = createRequire(import.meta.url);
const fontFile = (name: string): string => resolve(`@expo-google-fonts/${name}.ttf`);

// The families that `templates/theme.typ` names, in the same order.
const regular = [
  'inter/400Regular/Inter_400Regular',
  'noto-sans-arabic/400Regular/NotoSansArabic_400Regular',
  'noto-emoji/400Regular/NotoEmoji_400Regular',
  'noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular',
].map(fontFile);
const heavier = [
  'inter/700Bold/Inter_700Bold',
  'inter/800ExtraBold/Inter_800ExtraBold',
  'noto-sans-arabic/700Bold/NotoSansArabic_700Bold',
].map(fontFile);

export const fontFiles: string[] = [...regular, ...heavier];

const MISSING = '□';
const PLAIN = /^[\n -~À-ž·’]*$/;
/** A character with whatever is drawn as part of it. One font must hold them all. */
const CLUSTER = /.(?:[\p{M}\p{Emoji_Modifier}]|\u200D\p{Extended_Pictographic}?)*/gu;

let alphabets: Set<number>[] | undefined;

function hasFont(cluster: string): boolean {
  alphabets ??= regular.map((file) => new Set((create(readFileSync(file)) as Font).characterSet));
  return alphabets.some((alphabet) =>
    [...cluster].every((character) => alphabet.has(character.codePointAt(0) ?? 0)),
  );
}

function drawable(cluster: string): string {
  const [base = ''] = cluster;
  return [cluster, base].find(hasFont) ?? MISSING;
}

/** Text that PDF/A accepts: it refuses a whole document for one character that no font can draw. */
export function printable(text: string): string {
  if (PLAIN.test(text)) return text;
  return (
    text
      .normalize()
      .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n')
      .replaceAll('\t', ' ')
      // Word pastes its bullets as private characters of the Symbol and Wingdings fonts.
      .replace(/[\uF020-\uF0FF]/g, '•')
      .replace(/\p{Private_Use}/gu, MISSING)
      .replace(/(?!\n|\u200C|\u200D)[\p{Control}\p{Default_Ignorable_Code_Point}]/gu, '')
      .replace(CLUSTER, drawable)
  );
}
