import { addressEndpoints } from '@aplomb/domain/addresses/endpoints';
import type { Place } from '@aplomb/domain/addresses/place';
import { type Invited, teamEndpoints } from '@aplomb/domain/team/endpoints';
import { invitation, type User } from '@aplomb/domain/team/user';
import { useState } from 'react';
import { call } from '@/api/http';
import { change } from '@/api/queries';
import { type EntryForm, useEntryForm } from '../shared/useEntryForm';

type MemberValues = Pick<
  User,
  'email' | 'name' | 'phone' | 'role' | 'skills' | 'homeAddress' | 'worksInField'
>;

const newcomer: MemberValues = {
  email: '',
  name: '',
  phone: '',
  role: 'technician',
  skills: [],
  homeAddress: '',
  worksInField: false,
};

/** Edits a member, or with none invites one. */
export function useMemberForm(
  member: User | undefined,
  onDone: (invited?: Invited) => void,
): { form: EntryForm<MemberValues>; pickHome(place: Place): void } {
  const [picked, setPicked] = useState<{ address: string; place: Place }>();

  const homeOf = async (address = ''): Promise<Partial<Pick<User, 'homeLat' | 'homeLng'>>> => {
    if (address === picked?.address)
      return { homeLat: picked.place.lat, homeLng: picked.place.lng };
    if (address === member?.homeAddress) return {};
    const place = address ? (await call(addressEndpoints.locate, { q: address })).place : null;
    return { homeLat: place?.lat ?? null, homeLng: place?.lng ?? null };
  };

  const form = useEntryForm({
    schema: invitation,
    initial: member ?? newcomer,
    save: async (typed) => {
      const details = { ...typed, ...(await homeOf(typed.homeAddress)) };
      if (!member) return onDone(await change(teamEndpoints.invite, details));
      await change(teamEndpoints.update, { ...details, id: member.id });
      onDone();
    },
  });
  return {
    form,
    pickHome: (place) => setPicked({ place, address: form.getValues('homeAddress').trim() }),
  };
}
