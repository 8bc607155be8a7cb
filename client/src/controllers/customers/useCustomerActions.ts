import type { Customer } from '@aplomb/domain/customers/customer';
import { historyEndpoints } from '@aplomb/domain/history/endpoints';
import { foldedWords } from '@aplomb/domain/text/fold';
import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Merge from 'lucide-react-native/icons/merge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { MenuAction } from '@/components/shared/ActionMenu';
import { useCan } from '@/context/session';
import { saveDownload } from '@/device/documents';

export function useCustomerActions(
  { id, name, email }: Customer,
  onMerge: () => void,
): (MenuAction | false)[] {
  const { t } = useTranslation('customers');
  const router = useRouter();
  const managesData = useCan('manageData');
  return [
    email !== null && {
      label: t('write'),
      icon: Mail,
      run: () => Linking.openURL(`mailto:${email}`),
    },
    {
      label: t('historyPdf'),
      icon: FileText,
      run: () =>
        saveDownload(
          historyEndpoints.booklet,
          { customerId: id },
          `${foldedWords(name).join('-')}.pdf`,
        ),
    },
    { label: t('mergeTitle'), icon: Merge, run: onMerge },
    managesData && {
      label: t('personalData'),
      icon: ShieldCheck,
      run: () => router.push(`/settings/data?customer=${id}`),
    },
  ];
}
