import { useTranslation } from 'react-i18next';
import { confirm } from '@/context/feedback';
import { useSession } from '@/context/session';
import { askForLocation } from '@/device/location';
import { choicesOf, choose } from '@/offline/choices';
import { usePositionState } from '@/offline/positions';
import { useIsSharing } from './useTracking';

interface Sharing {
  on: boolean;
  unavailable: boolean;
  /** Follows the technician's tap on Start route or Arrived. */
  afterTap(): Promise<void>;
  switchTo(on: boolean): Promise<void>;
}

export function useSharing(jobId: string): Sharing {
  const { t } = useTranslation('field');
  const { user } = useSession();

  const explain = (): Promise<boolean> =>
    confirm({
      title: t('sharingQuestion'),
      body: t('sharingExplained'),
      confirmLabel: t('share'),
      cancelLabel: t('doNotShare'),
    });

  const share = async (insisting: boolean): Promise<void> => {
    const { sharesLocation: chosen, tappedJobIds = [] } = await choicesOf(user.id);
    const sharesLocation = chosen === undefined ? await explain() : chosen || insisting;
    if (sharesLocation) usePositionState.setState({ unavailable: !(await askForLocation()) });
    choose(user.id, { sharesLocation, tappedJobIds: [...new Set([jobId, ...tappedJobIds])] });
  };

  return {
    on: useIsSharing(user.id),
    unavailable: usePositionState((state) => state.unavailable),
    afterTap: () => share(false),
    switchTo: async (on) => (on ? share(true) : choose(user.id, { sharesLocation: false })),
  };
}
