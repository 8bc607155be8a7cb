import { fileEndpoints } from '@aplomb/domain/files/endpoints';
import {
  instrumentEndpoints,
  qualificationEndpoints,
  vehicleEndpoints,
} from '@aplomb/domain/registers/endpoints';
import { dotted } from '@aplomb/domain/text/dotted';
import FileText from 'lucide-react-native/icons/file-text';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoteList } from '@/api/queries';
import { Button } from '@/components/shared/Button';
import { Columns } from '@/components/shared/Columns';
import { Fact } from '@/components/shared/Facts';
import { openPdf } from '@/device/documents';
import { useFormats } from '@/i18n/useFormats';
import { InstrumentUse } from './InstrumentUse';
import { Register } from './Register';
import { InstrumentForm, QualificationForm, VehicleForm } from './RegisterForms';

export function Instruments({ tabs }: { tabs: ReactNode }): ReactNode {
  const { t } = useTranslation('registers');
  const { date } = useFormats();
  const list = useRemoteList(instrumentEndpoints.list, {});
  return (
    <Register
      name="instruments"
      icon={Gauge}
      tabs={tabs}
      list={list}
      Form={InstrumentForm}
      titleOf={({ name }) => name}
      detailOf={({ serial, nextCalibration }) =>
        `${serial} · ${t('until', { date: date(nextCalibration) })}`
      }
    >
      {({ id, serial, nextCalibration }) => (
        <>
          <Columns min={140}>
            <Fact label={t('serial')} value={serial} />
            <Fact label={t('nextCalibration')} value={date(nextCalibration)} />
          </Columns>
          <InstrumentUse key={id} id={id} />
        </>
      )}
    </Register>
  );
}

export function Qualifications({ tabs }: { tabs: ReactNode }): ReactNode {
  const { t } = useTranslation('registers');
  const { date } = useFormats();
  const list = useRemoteList(qualificationEndpoints.list, {});
  return (
    <Register
      name="qualifications"
      icon={Flame}
      tabs={tabs}
      list={list}
      Form={QualificationForm}
      remove={qualificationEndpoints.remove}
      titleOf={({ process }) => process}
      detailOf={({ userName, validUntil }) =>
        `${userName} · ${t('until', { date: date(validUntil) })}`
      }
    >
      {({ userName, standard, validUntil, certificateKey: key }) => (
        <>
          <Fact label={t('welder')} value={userName} />
          <Columns min={140}>
            <Fact label={t('standard')} value={standard} />
            <Fact label={t('validUntil')} value={date(validUntil)} />
          </Columns>
          {key && (
            <Button
              look="outline"
              icon={FileText}
              label={t('openCertificate')}
              onPress={() => openPdf(fileEndpoints.read, { key }, t('certificate'))}
            />
          )}
        </>
      )}
    </Register>
  );
}

export function Vehicles({ tabs }: { tabs: ReactNode }): ReactNode {
  const { t } = useTranslation(['registers', 'common']);
  const { date, number } = useFormats();
  const list = useRemoteList(vehicleEndpoints.list, {});
  return (
    <Register
      name="vehicles"
      icon={Truck}
      tabs={tabs}
      list={list}
      Form={VehicleForm}
      remove={vehicleEndpoints.remove}
      titleOf={({ plate }) => plate}
      detailOf={({ userName, nextInspection }) =>
        dotted(userName, t('until', { date: date(nextInspection) }))
      }
    >
      {({ model, userName, nextInspection, mileage }) => (
        <>
          <Fact label={t('driver')} value={userName ?? t('common:none')} detail={model} />
          <Columns min={140}>
            <Fact label={t('nextInspection')} value={date(nextInspection)} />
            <Fact label={t('mileage')} value={`${number(mileage)} km`} />
          </Columns>
        </>
      )}
    </Register>
  );
}
