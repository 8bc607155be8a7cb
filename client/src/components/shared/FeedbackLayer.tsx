import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback } from '@/context/feedback';
import { useWindowSize } from '@/context/useWindowSize';
import { QuestionDialog } from './QuestionDialog';
import { Column } from './Stack';
import { ToastCard } from './ToastCard';

const CLEAR_OF_DOCK = 92;

/** Shows toasts and questions above whichever modal is open, since a phone draws modals last. */
export function FeedbackLayer(): ReactNode {
  const id = useId();
  const insets = useSafeAreaInsets();
  const { desk } = useWindowSize();
  const { toasts, question, layers } = useFeedback();

  useEffect(() => {
    useFeedback.setState((state) => ({ layers: [...state.layers, id] }));
    return () =>
      useFeedback.setState((state) => ({ layers: state.layers.filter((layer) => layer !== id) }));
  }, [id]);

  if (layers.at(-1) !== id) return null;
  return (
    <>
      <Column
        aria-live="polite"
        gap={8}
        align="center"
        style={[styles.toasts, desk ? { bottom: CLEAR_OF_DOCK } : { top: insets.top + 12 }]}
      >
        {toasts.map((toast) => (
          <ToastCard key={toast.id} toast={toast} />
        ))}
      </Column>
      {question && <QuestionDialog question={question} onAnswer={question.answer} />}
    </>
  );
}

const styles = StyleSheet.create({
  toasts: { position: 'absolute', left: 12, right: 12, pointerEvents: 'box-none' },
});
