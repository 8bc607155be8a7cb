import { useLocalSearchParams, useRouter } from 'expo-router';

type Values<Name extends string> = Partial<Record<Name, string>>;

/** State that the screen's URL holds (filters, selection), so that reload and links keep it. */
export function useAddressState<Name extends string>(): [
  Values<Name>,
  (changes: Values<Name>) => void,
] {
  const router = useRouter();
  return [useLocalSearchParams() as Values<Name>, (changes) => router.setParams(changes)];
}
