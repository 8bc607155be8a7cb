import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Input } from '@/components/shared/Input';
import { Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors, fonts, radii, tones } from '@/constants/theme';
import type { ItemControl } from '@/controllers/checklists/useChecklistAnswers';
import { useFormats } from '@/i18n/useFormats';

const looks = {
  ok: { ink: colors.success, icon: CircleCheck },
  warning: { ink: tones.amber.ink, icon: TriangleAlert },
  danger: { ink: colors.danger, icon: OctagonAlert },
};
const DIGIT_WIDTH = 11;

export function ReadingBox({
  control: { item, boxes, answer, fault, type, settle },
}: {
  control: ItemControl;
}): ReactNode {
  const { t } = useTranslation('checklists');
  const { say } = useFormats();
  const [focused, setFocused] = useState(false);
  const typed = String(boxes.value ?? '');
  const look = answer.level && looks[answer.level];
  const borderColor = fault?.field === 'value' ? colors.danger : (look?.ink ?? colors.inputOutline);
  // An iPhone's decimal pad has no minus sign.
  const mayBeNegative =
    item.unit === '°C' || Object.values(item.limits ?? {}).some((bound) => Number(bound) < 0);
  return (
    <Row gap={5} style={[styles.box, { borderColor }, focused && styles.focused]}>
      <Row style={[styles.digits, { width: DIGIT_WIDTH * Math.min(Math.max(typed.length, 2), 9) }]}>
        <Input
          aria-label={say(item.labels)}
          keyboardType={mayBeNegative ? 'numbers-and-punctuation' : 'decimal-pad'}
          returnKeyType="done"
          maxLength={24}
          placeholder="–"
          value={typed}
          onChangeText={(text) => type('value', text)}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            settle();
          }}
          style={styles.value}
        />
      </Row>
      {Boolean(item.unit) && <Text variant="secondary">{item.unit}</Text>}
      {look && answer.level && (
        <View role="img" aria-label={t(`level_${answer.level}`)}>
          <look.icon size={18} color={look.ink} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: 91,
    minHeight: 48,
    paddingHorizontal: 10,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  digits: { flexGrow: 1 },
  value: { fontFamily: fonts.bold, fontSize: 16, textAlign: 'right' },
});
