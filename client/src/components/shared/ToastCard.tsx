import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, floatingShadow, radii, tones } from '@/constants/theme';
import { dismissToast, type Toast } from '@/context/feedback';
import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

const kinds = {
  success: { Icon: CircleCheck, ink: tones.green.fill },
  warning: { Icon: TriangleAlert, ink: tones.amber.fill },
  failure: { Icon: TriangleAlert, ink: colors.nightDanger },
  notice: { Icon: Bell, ink: colors.nightLink },
};

export function ToastCard({ toast: { id, message, kind, action } }: { toast: Toast }): ReactNode {
  const { t } = useTranslation();
  const { Icon, ink } = kinds[kind];
  const staysMs = kind === 'success' && !action ? 3000 : 9000;

  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), staysMs);
    return () => clearTimeout(timer);
  }, [id, staysMs]);

  const act = (): unknown => {
    dismissToast(id);
    return action?.run();
  };
  return (
    <Row role={kind === 'failure' ? 'alert' : 'status'} gap={0} style={styles.toast}>
      <Icon size={20} color={ink} style={styles.icon} />
      <Text color="white" weight="semibold" style={styles.message}>
        {message}
      </Text>
      {action && <Button look="nightLink" label={action.label} onPress={act} />}
      <Button
        round
        look="nightQuiet"
        icon={X}
        label={t('close')}
        onPress={() => dismissToast(id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '100%',
    paddingLeft: 18,
    padding: 4,
    borderRadius: radii.card,
    backgroundColor: colors.night,
    boxShadow: floatingShadow,
  },
  icon: { flexShrink: 0 },
  message: { flexShrink: 1, maxWidth: 520, marginLeft: 10, paddingVertical: 8 },
});
