import { create } from 'zustand';
import { describeFailure } from '@/api/failure';

export interface Toast {
  id: number;
  message: string;
  kind: 'success' | 'warning' | 'failure' | 'notice';
  action?: { label: string; run(): unknown };
}

export interface Question {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Feedback {
  toasts: Toast[];
  question: (Question & { answer(confirmed: boolean): void }) | null;
  /** The root, then each open modal. Only the topmost can show anything. */
  layers: string[];
}

export const useFeedback = create<Feedback>(() => ({ toasts: [], question: null, layers: [] }));

let lastId = 0;

export function dismissToast(id: number): void {
  useFeedback.setState(({ toasts }) => ({ toasts: toasts.filter((shown) => shown.id !== id) }));
}

export function toast(
  message: string,
  { kind = 'success', action }: Partial<Pick<Toast, 'kind' | 'action'>> = {},
): void {
  const id = ++lastId;
  useFeedback.setState(({ toasts }) => ({
    toasts: [
      ...toasts.filter((shown) => shown.message !== message).slice(-2),
      { id, message, kind, action },
    ],
  }));
}

export function toastFailure(error: unknown): void {
  toast(describeFailure(error).detail, { kind: 'failure' });
}

export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useFeedback.setState({ question: null });
      resolve(confirmed);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}
