import type { ChecklistItem, GivenAnswer } from '@aplomb/domain/checklists/checklist';
import { judge } from '@aplomb/domain/checklists/judging';
import { describeLimits, describeValue } from '@aplomb/domain/checklists/names';
import { asTyped } from '@aplomb/domain/text/decimal';
import type { Language } from '@aplomb/domain/text/localized';
import { i18n } from '@/i18n';

/** A value that fails writes its own comment, so that a danger is sent before anything is typed. */
function ownComment(item: ChecklistItem, value: GivenAnswer['value'], language: Language): string {
  const { answer } = judge(item, { code: item.code, value });
  if (answer.result !== 'nok') return '';
  const words = describeValue({ ...item, value: answer.value }, language);
  const range = describeLimits(item, language);
  return range ? i18n.t('checklists:outOfLimits', { value: words, range, lng: language }) : words;
}

/** A saved answer, as its boxes hold it. */
export function toBoxes(item: ChecklistItem, language: Language): GivenAnswer {
  const { code, result, value, level, comment, severity, photoId } = item;
  const own = ownComment(item, value, language);
  const judgedByValue = value !== null && (result === 'ok' || own !== '');
  return {
    code,
    photoId,
    result: judgedByValue ? null : result,
    value: typeof value === 'number' ? asTyped(value, language) : value,
    comment: comment === own ? '' : comment,
    severity: level === 'danger' ? null : severity,
  };
}

export function fromBoxes(
  item: ChecklistItem,
  boxes: GivenAnswer,
  language: Language,
): GivenAnswer {
  return { ...boxes, comment: boxes.comment?.trim() || ownComment(item, boxes.value, language) };
}
