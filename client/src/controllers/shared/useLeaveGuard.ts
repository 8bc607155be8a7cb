import { type Href, router, useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { mayDiscard } from '@/components/shared/form/FormSheet';
import { dismissToast, toast, useFeedback } from '@/context/feedback';
import { useSession } from '@/context/session';
import { useAddressReturn, useAskBeforeClosing } from '@/device/leaving';
import { i18n } from '@/i18n';
import type { EntryForm } from './useEntryForm';

const setAside = new Map<string, FieldValues>();

/**
 * For a form that is a whole screen. Going back with unsaved changes asks first. A link or a
 * notice leaves without asking, so the changes are set aside until the person returns.
 */
export function useLeaveGuard<Values extends FieldValues>(
  form: EntryForm<Values>,
  initial: Values,
  pathname: string,
): void {
  const { dirty } = form;
  const navigation = useNavigation();
  const params = useLocalSearchParams();
  const discarded = useRef(false);
  const returnToAddress = useAddressReturn();
  useAskBeforeClosing(dirty);
  usePreventRemove(dirty, ({ data }) => {
    void mayDiscard({ dirty }).then((agreed) => {
      discarded.current = agreed;
      if (agreed) navigation.dispatch(data.action);
      else returnToAddress();
    });
  });

  // With `initial` in the key, they never cover what a colleague has saved meanwhile.
  const key = JSON.stringify([useSession().user.id, pathname, params.id, initial]);
  const reminder = i18n.t('notSavedYet');
  const takeUp = useEffectEvent(() => {
    const values = setAside.get(key);
    if (!values) return;
    form.reset(values as Values, { keepDefaultValues: true });
    setAside.delete(key);
    const shown = useFeedback.getState().toasts.find(({ message }) => message === reminder);
    if (shown) dismissToast(shown.id);
  });
  const putDown = useEffectEvent(() => {
    if (!dirty || form.busy || discarded.current) return;
    setAside.set(key, form.getValues());
    toast(reminder, {
      kind: 'warning',
      action: {
        label: i18n.t('keepEditing'),
        run: () => router.push({ pathname, params } as Href),
      },
    });
  });
  useEffect(() => {
    takeUp();
    return () => putDown();
  }, []);
}
