import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RegisterName } from '@/components/registers/Register';
import { Instruments, Qualifications, Vehicles } from '@/components/registers/registers';
import { Segmented } from '@/components/shared/Segmented';
import { Column } from '@/components/shared/Stack';
import { useWindowSize } from '@/context/useWindowSize';
import { useAddressState } from '@/controllers/shared/useAddressState';

const registers = { instruments: Instruments, qualifications: Qualifications, vehicles: Vehicles };
const names = Object.keys(registers) as RegisterName[];

export function Registers(): ReactNode {
  const { t } = useTranslation('registers');
  const { phone } = useWindowSize();
  const [address, setAddress] = useAddressState<'register'>();
  const name = names.find((each) => each === address.register) ?? 'instruments';
  const Shown = registers[name];
  const options = names.map((value) => ({ value, label: t(value) }));
  return (
    <Shown
      tabs={
        <Column grow={phone}>
          <Segmented
            label={t('title')}
            options={options}
            value={name}
            onChange={(register) => setAddress({ register })}
          />
        </Column>
      }
    />
  );
}
