import { addressEndpoints } from '@aplomb/domain/addresses/endpoints';
import type { Place } from '@aplomb/domain/addresses/place';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { TextField } from '@/components/shared/form/TextField';
import { type FieldProps, useField } from '@/components/shared/form/useField';
import { OptionRow } from '@/components/shared/Options';
import { Column } from '@/components/shared/Stack';
import { colors } from '@/constants/theme';
import { useSettled } from '@/context/useSettled';

/** An address with suggestions as it is typed. Whatever is typed can be saved as it is. */
export function AddressField<Values extends FieldValues>({
  onPick,
  ...field
}: FieldProps<Values> & { onPick?(place: Place): void }): ReactNode {
  const { t } = useTranslation('map');
  const { value, onChange } = useField<string, Values>(field);
  const [accepted, setAccepted] = useState(value);
  const q = useSettled(value?.trim() ?? '');
  const open = value !== accepted && q.length >= 3;
  const places = useRemote(addressEndpoints.search, open ? { q, limit: 4 } : null, {
    keepPrevious: true,
  }).data?.items;

  const pick = (place: Place): void => {
    // A town alone must not replace the street that was typed before it.
    const coarse = place.precision === 'town' || place.precision === 'postcode';
    const address = coarse && value && value.length > place.label.length ? value : place.label;
    onChange(address);
    setAccepted(address);
    onPick?.(place);
  };
  return (
    <Column gap={2}>
      <TextField {...field} autoComplete="off" />
      {open &&
        places?.map((place) => (
          <OptionRow
            key={`${place.label}${place.lat}`}
            label={place.label}
            detail={t(`precision_${place.precision}`)}
            leading={<MapPin size={18} color={colors.orangeText} />}
            onPress={() => pick(place)}
          />
        ))}
    </Column>
  );
}
