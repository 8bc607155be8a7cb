import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/shared/form/Select';
import { type FieldProps, useField } from '@/components/shared/form/useField';
import { countries } from '@/constants/countries';
import { useFormats } from '@/i18n/useFormats';

type RegionFieldsProps<Values extends FieldValues> = Pick<FieldProps<Values>, 'form'> &
  Record<'countryName' | 'zoneName', Path<Values>>;

/** The country and the time zone, which follows it until chosen apart. */
export function RegionFields<Values extends FieldValues>({
  form,
  countryName,
  zoneName,
}: RegionFieldsProps<Values>): ReactNode {
  const { t } = useTranslation('company');
  const { say, language } = useFormats();
  const country = useField<string, Values>({ form, name: countryName });
  const zone = useField<string, Values>({ form, name: zoneName });

  const code = country.value ?? '';
  const countryOptions = [...new Set([code, ...Object.keys(countries)])]
    .map((value) => ({ value, label: countries[value] ? say(countries[value].name) : value }))
    .sort((a, b) => a.label.localeCompare(b.label, language));
  const zones = new Set([
    ...(countries[code]?.zones ?? []),
    zone.value,
    getCalendars()[0]?.timeZone,
    ...Object.values(countries).flatMap((each) => each.zones),
  ]);
  const zoneOptions = [...zones].flatMap((value) =>
    value ? [{ value, label: value.replaceAll('_', ' ') }] : [],
  );

  const chooseCountry = (chosen: string): void => {
    country.onChange(chosen);
    zone.onChange(countries[chosen]?.zones[0] ?? zone.value ?? null);
  };
  return (
    <>
      <Select
        label={t('country')}
        options={countryOptions}
        value={code}
        error={country.error}
        onChange={chooseCountry}
      />
      <Select
        label={t('timeZone')}
        hint={t('timeZoneHint')}
        options={zoneOptions}
        value={zone.value}
        error={zone.error}
        onChange={zone.onChange}
      />
    </>
  );
}
