import { describeQuantity, type Material, stepQuantity } from '@aplomb/domain/materials/material';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { colors, radii, sizes } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';

export function LineRow({
  line,
  onStep,
  onEdit,
}: {
  line: Material;
  onStep(by: 1 | -1): void;
  onEdit(): void;
}): ReactNode {
  const { t } = useTranslation('materials');
  const { say, language } = useFormats();
  const name = say(line.names);
  const isLast = !stepQuantity(line.quantity, -1);
  return (
    <Row style={styles.row}>
      <Text grow variant="strong">
        {name}
      </Text>
      <Row gap={0} style={styles.stepper}>
        <Button
          round
          look="soft"
          icon={isLast ? Trash : Minus}
          label={t(isLast ? 'removeNamed' : 'fewer', { name })}
          onPress={() => onStep(-1)}
        />
        <Tap accessibilityHint={t('editNamed', { name })} onPress={onEdit} style={styles.quantity}>
          <Text weight="bold" color="strong" align="center">
            {describeQuantity(line, language)}
          </Text>
        </Tap>
        <Button
          round
          look="soft"
          icon={Plus}
          label={t('more', { name })}
          onPress={() => onStep(1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 12, borderBottomWidth: 1, borderBottomColor: colors.divider },
  stepper: { borderRadius: radii.capsule, backgroundColor: colors.page },
  quantity: { minWidth: 52, minHeight: sizes.touch, justifyContent: 'center' },
});
