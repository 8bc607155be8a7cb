import { Problem } from '../api/problem';
import { notANumber, readDecimal } from '../text/decimal';
import { both, inEachLanguage, type Localized } from '../text/localized';
import type { GivenAnswer, ItemAnswer } from './checklist';
import { levelOf, MAX_READING } from './limits';
import type { Question } from './template';

type Verdict = Pick<ItemAnswer, 'result' | 'value' | 'level'>;
export type JudgedAnswer = Omit<ItemAnswer, 'authorId' | 'answeredAt'>;

export interface AnswerFault {
  code: string;
  field: 'code' | 'value' | 'comment';
  text: Localized;
}

const faults = {
  unknownItem: {
    code: 'unknown_item',
    field: 'code',
    text: both('This item is not on the checklist.', 'Ce point ne figure pas sur la liste.'),
  },
  notANumber: { code: 'not_a_number', field: 'value', text: notANumber },
  unknownOption: {
    code: 'unknown_option',
    field: 'value',
    text: both('Choose one of the options.', 'Choisissez l’une des options.'),
  },
  commentNeeded: {
    code: 'comment_needed',
    field: 'comment',
    text: both('A not-ok item needs a comment.', 'Un point non conforme demande un commentaire.'),
  },
} satisfies Record<string, AnswerFault>;

function judgeReading({ unit = '', limits }: Question, typed: string): Verdict | null {
  const withUnit = unit !== '' && typed.toLowerCase().endsWith(unit.toLowerCase());
  const value = readDecimal(withUnit ? typed.slice(0, -unit.length) : typed)?.toNumber();
  if (value === undefined || Math.abs(value) > MAX_READING) return null;
  const level = levelOf(value, limits);
  return { value, level, result: level === 'warning' || level === 'danger' ? 'nok' : 'ok' };
}

/** Null when the value cannot be read. */
function verdictOn(question: Question, given: GivenAnswer): Verdict | null {
  const typed = String(given.value ?? '').trim();
  const stated: Verdict = { result: given.result ?? null, value: null, level: null };
  if (typed === '' || given.result === 'na') return stated;
  switch (question.kind) {
    case 'check':
      return stated;
    case 'tick':
      return { ...stated, result: stated.result ?? (given.value === true ? 'ok' : null) };
    case 'text':
      return { ...stated, result: 'ok', value: typed };
    case 'reading':
      return judgeReading(question, typed);
    case 'choice': {
      const option = question.options?.find(({ code }) => code === typed);
      return option ? { ...stated, result: option.fails ? 'nok' : 'ok', value: typed } : null;
    }
  }
}

/** A value judges itself. The technician may fail one that passes, never pass one that fails. */
export function judge(
  question: Question,
  given: GivenAnswer,
): { answer: JudgedAnswer; fault: AnswerFault | null } {
  const verdict = verdictOn(question, given);
  const failed = verdict?.result === 'nok' || given.result === 'nok';
  const severity = verdict?.level === 'danger' ? 'danger' : given.severity;
  const answer: JudgedAnswer = {
    result: failed ? 'nok' : (verdict?.result ?? null),
    value: verdict?.value ?? null,
    level: verdict?.level ?? null,
    comment: given.comment?.trim() ?? '',
    severity: (failed && severity) || null,
    photoId: (failed && given.photoId) || null,
  };
  if (!verdict)
    return {
      answer,
      fault: question.kind === 'reading' ? faults.notANumber : faults.unknownOption,
    };
  return { answer, fault: failed && answer.comment === '' ? faults.commentNeeded : null };
}

/** Throws a problem that names every answer at fault. */
export function checkAnswers(questions: Question[], answers: GivenAnswer[]): void {
  const found = answers.flatMap((given, index) => {
    const question = questions.find(({ code }) => code === given.code);
    const fault = question ? judge(question, given).fault : faults.unknownItem;
    const labels = question?.labels ?? both(given.code, given.code);
    return fault ? [{ ...fault, labels, path: `items.${index}.${fault.field}` }] : [];
  });
  const [first] = found;
  if (!first) return;
  const detail = inEachLanguage(
    (language) => `${first.labels[language]} – ${first.text[language]}`,
  );
  throw new Problem(422, first.code, detail, {
    fields: Object.fromEntries(found.map(({ path, text }) => [path, text])),
  });
}
