import { readingsOf } from '../history/search';
import { phoneBeginning } from './phone';

const dialled = /^\s*[+0][\d\s().-]+$/;

/** As for jobs, but a phone number narrows the list from its first digits. */
export function customerReadings(typed: string, country: string): string[][] {
  const phone = dialled.test(typed) && phoneBeginning(typed.replace(/[^+\d]/g, ''), country);
  return [...readingsOf(typed, country), ...(phone ? [[phone.slice(1)]] : [])];
}
