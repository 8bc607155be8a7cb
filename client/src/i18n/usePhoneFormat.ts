import { displayPhone } from '@aplomb/domain/customers/phone';
import { useSession } from '@/context/session';

/** Apart from `useFormats`, so that the world's numbering plans do not load before sign-in. */
export function usePhoneFormat(): (number: string) => string {
  const { country } = useSession().company;
  return (number) => displayPhone(number, country);
}
