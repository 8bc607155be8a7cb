import { pointAt } from '@aplomb/domain/addresses/place';
import { siteEndpoints } from '@aplomb/domain/customers/endpoints';
import type { Site } from '@aplomb/domain/customers/site';
import { dotted } from '@aplomb/domain/text/dotted';
import { useRouter } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { change } from '@/api/queries';
import { JobEditor } from '@/components/interventions/editor/JobEditor';
import { MapView } from '@/components/map/MapView';
import { ActionMenu } from '@/components/shared/ActionMenu';
import { Button } from '@/components/shared/Button';
import { Columns } from '@/components/shared/Columns';
import { Fact } from '@/components/shared/Facts';
import { Notice } from '@/components/shared/Notice';
import { Column, Row } from '@/components/shared/Stack';
import { radii } from '@/constants/theme';
import { confirm } from '@/context/feedback';
import { useWindowSize } from '@/context/useWindowSize';
import { usePhoneFormat } from '@/i18n/usePhoneFormat';
import { PinSheet } from './PinSheet';
import { SiteForm } from './SiteForm';
import { siteMarker } from './siteMarker';

export function SiteDetail({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const formatPhone = usePhoneFormat();
  const narrow = useWindowSize().phone;
  const router = useRouter();
  const [sheet, setSheet] = useState<'edit' | 'pin' | 'job'>();
  const close = (): void => setSheet(undefined);
  const { id, customerId, address, contactName, gasMeterNumber } = site;
  const pin = pointAt(site.lat, site.lng);
  const contact = dotted(contactName, site.contactPhone && formatPhone(site.contactPhone));

  const remove = async (): Promise<void> => {
    const question = {
      title: t('removeQuestion'),
      body: address,
      confirmLabel: t('common:remove'),
    };
    if (await confirm({ ...question, destructive: true }))
      await change(siteEndpoints.remove, { id });
  };
  return (
    <Column gap={12} style={styles.detail}>
      {pin ? (
        <MapView
          still
          closeUp={site.precision !== 'town' && site.precision !== 'postcode'}
          markers={[siteMarker(site, pin)]}
          style={styles.map}
        />
      ) : (
        <Notice text={t('unplacedHint')} />
      )}
      <Fact label={t('accessNotes')} value={site.accessNotes} />
      {Boolean(contact || gasMeterNumber) && (
        <Columns min={140}>
          {contact !== '' && <Fact label={t('contactName')} value={contact} />}
          {gasMeterNumber && <Fact label={t('gasMeterNumber')} value={gasMeterNumber} />}
        </Columns>
      )}
      <Row wrap>
        <Button
          look={pin ? 'outline' : 'navy'}
          icon={LocateFixed}
          label={t(pin ? 'movePin' : 'placePin')}
          onPress={() => setSheet('pin')}
        />
        <Button
          round={narrow}
          look="outline"
          icon={Pencil}
          label={t('editSite')}
          onPress={() => setSheet('edit')}
        />
        <ActionMenu
          label={t('siteActions')}
          actions={[
            { label: t('jobHere'), icon: CalendarPlus, run: () => setSheet('job') },
            {
              label: t('siteHistory'),
              icon: History,
              run: () => router.push(`/history/site/${id}`),
            },
            { label: t('removeSite'), icon: Trash, danger: true, run: remove },
          ]}
        />
      </Row>
      {sheet === 'edit' && <SiteForm customerId={customerId} site={site} onClose={close} />}
      {sheet === 'pin' && <PinSheet site={site} onClose={close} />}
      {sheet === 'job' && <JobEditor seed={{ customerId, siteId: id }} onClose={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({ detail: { padding: 8 }, map: { borderRadius: radii.band } });
