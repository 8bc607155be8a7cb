import type {
  ChecklistAnswers,
  ChecklistItem,
  GivenAnswer,
  JobChecklist,
} from '@aplomb/domain/checklists/checklist';
import { type AnswerFault, judge, type JudgedAnswer } from '@aplomb/domain/checklists/judging';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast, toastFailure } from '@/context/feedback';
import { useSession } from '@/context/session';
import { useFormats } from '@/i18n/useFormats';
import { draftAt, keepDraft, useDrafts } from '@/offline/drafts';
import { answerPlaces, dropOnceSaved } from './drafts';
import { fromBoxes, toBoxes } from './given';

export type SaveAnswers = (answers: ChecklistAnswers) => Promise<unknown>;

export interface ItemControl {
  item: ChecklistItem;
  /** What the boxes hold. */
  boxes: GivenAnswer;
  answer: JudgedAnswer;
  /** Null while that box is being typed in. */
  fault: AnswerFault | null;
  typingValue: boolean;
  type(field: 'value' | 'comment', text: string): void;
  /** Saves the boxes, with any further changes, if they make a valid answer. */
  settle(changes?: Partial<GivenAnswer>): void;
}

interface Answering {
  controls: ItemControl[];
  /** The items that the last press on Save refused, and that are still at fault. */
  refused: ItemControl[];
  saveAll(): Promise<void>;
  nameInstrument(instrumentId: string | null): void;
}

export function useChecklistAnswers(
  checklist: JobChecklist,
  jobId: string | null,
  save: SaveAnswers,
): Answering {
  const { t } = useTranslation('checklists');
  const { language } = useFormats();
  const { referenceCode, version } = checklist;
  const placeOf = answerPlaces(useSession().user.id, jobId, referenceCode);
  const { drafts } = useDrafts();
  const [typing, setTyping] = useState<{ code: string; field: string } | null>(null);
  const [pressedSave, setPressedSave] = useState(false);

  const send = async (items: ChecklistItem[]): Promise<void> => {
    const sent: GivenAnswer[] = [];
    const answers: GivenAnswer[] = [];
    for (const item of items) {
      const draft = draftAt<GivenAnswer>(placeOf(item));
      if (!draft) continue;
      const given = fromBoxes(item, draft, language);
      if (!judge(item, given).fault) {
        sent.push(draft);
        answers.push(given);
      } else if (item.result === 'ok' || item.result === 'na') {
        // An earlier pass must not stand while the screen shows something else.
        answers.push({ code: item.code, result: null });
      }
    }
    if (answers.length === 0) return;
    await dropOnceSaved(sent, save({ referenceCode, version, items: answers }));
  };

  // A box never reports losing the focus when it leaves the screen, or when the app is closed.
  const sendWhatIsLeft = useEffectEvent(() => void send(checklist.items).catch(toastFailure));
  useEffect(() => {
    sendWhatIsLeft();
    return () => sendWhatIsLeft();
  }, []);

  const controls = checklist.items.map((item): ItemControl => {
    const boxes = draftAt<GivenAnswer>(placeOf(item), drafts) ?? toBoxes(item, language);
    const { answer, fault } = judge(item, fromBoxes(item, boxes, language));
    const typedField = typing?.code === item.code ? typing.field : null;
    return {
      item,
      boxes,
      answer,
      fault: fault?.field === typedField ? null : fault,
      typingValue: typedField === 'value',
      type: (field, text) => {
        setTyping({ code: item.code, field });
        keepDraft(placeOf(item), {
          ...boxes,
          [field]: text,
          ...(field === 'value' && { result: null }),
        });
      },
      settle: (changes) => {
        setTyping(null);
        if (changes) keepDraft(placeOf(item), { ...boxes, ...changes });
        send([item]).catch(toastFailure);
      },
    };
  });
  const atFault = controls.filter(
    ({ item, boxes }) => judge(item, fromBoxes(item, boxes, language)).fault,
  );

  return {
    controls,
    refused: pressedSave ? atFault : [],
    saveAll: async () => {
      setTyping(null);
      setPressedSave(atFault.length > 0);
      await send(checklist.items);
      if (atFault.length === 0) toast(t('saved'));
    },
    nameInstrument: (instrumentId) =>
      void save({ referenceCode, version, items: [], instrumentId }).catch(toastFailure),
  };
}
