import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { mayDiscard } from '@/components/shared/form/FormSheet';
import type { FormStatus } from './useEntryForm';

/** For a form that is a whole screen: going back with unsaved changes asks first. */
export function useLeaveGuard({ dirty }: Pick<FormStatus, 'dirty'>): void {
  const navigation = useNavigation();
  usePreventRemove(dirty, ({ data }) => {
    void mayDiscard({ dirty }).then((agreed) => agreed && navigation.dispatch(data.action));
  });
}
