import { accessEndpoints } from '@aplomb/domain/access/endpoints';
import type { Sent } from '@aplomb/domain/api/endpoint';
import { builtInTradeNames } from '@aplomb/domain/trades/builtIn';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { call } from '@/api/http';
import { countries } from '@/constants/countries';
import { currentLanguage } from '@/i18n';
import { type EntryForm, useEntryForm } from '../shared/useEntryForm';
import type { SignInFlow } from './useSignIn';

const { signUp, acceptInvite, forgotPassword, resetPassword } = accessEndpoints;

function deviceRegion(): { country: string; timeZone: string } {
  const timeZone = getCalendars()[0]?.timeZone ?? '';
  const country = Object.keys(countries).find((code) => countries[code]?.zones.includes(timeZone));
  return country ? { country, timeZone } : { country: 'FR', timeZone: 'Europe/Paris' };
}

export function useCompanySetup(flow: SignInFlow): EntryForm<Sent<typeof signUp>> {
  const company = {
    name: '',
    vatNumber: '',
    language: currentLanguage(),
    trades: Object.keys(builtInTradeNames),
    ...deviceRegion(),
  };
  const initial: Sent<typeof signUp> = { name: '', email: '', password: '', company };
  return useEntryForm({
    schema: signUp.input,
    initial,
    save: async (input) => flow.advance(await call(signUp, input)),
  });
}

export function useInvitationForm(
  flow: SignInFlow,
  token: string,
  name: string,
): EntryForm<Sent<typeof acceptInvite>> {
  return useEntryForm({
    schema: acceptInvite.input,
    initial: { token, name, password: '' },
    save: async (input) => flow.advance(await call(acceptInvite, input)),
  });
}

export function useResetForm(
  flow: SignInFlow,
  token: string,
): EntryForm<Sent<typeof resetPassword>> {
  return useEntryForm({
    schema: resetPassword.input,
    initial: { token, password: '' },
    save: async (input) => flow.advance(await call(resetPassword, input)),
  });
}

export function useForgotForm(): { form: EntryForm<{ email: string }>; sent: boolean } {
  const [sent, setSent] = useState(false);
  const form = useEntryForm({
    schema: forgotPassword.input,
    initial: { email: '' },
    save: (input) => call(forgotPassword, input).then(() => setSent(true)),
  });
  return { form, sent };
}
