import type { Result } from '@aplomb/domain/checklists/checklist';
import { resultNames } from '@aplomb/domain/checklists/names';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';
import type { ItemControl } from '@/controllers/checklists/useChecklistAnswers';
import { useFormats } from '@/i18n/useFormats';

const looks = {
  nok: { fill: colors.danger, icon: X },
  ok: { fill: colors.success, icon: Check },
  na: { fill: colors.navy, icon: null },
};

/** Pressing the key that is down lets it up again. */
export function Keys({
  control: { item, boxes, settle },
  results,
}: {
  control: ItemControl;
  results: Result[];
}): ReactNode {
  const { t } = useTranslation('checklists');
  const { say } = useFormats();
  return (
    <Row role="radiogroup" aria-label={say(item.labels)} gap={3} style={styles.tray}>
      {results.map((result) => {
        const { fill, icon: Icon } = looks[result];
        const down = boxes.result === result;
        const ink = down ? 'white' : 'muted';
        return (
          <Tap
            key={result}
            role="radio"
            aria-checked={down}
            label={say(resultNames[result])}
            onPress={() => settle({ result: down ? null : result, value: null })}
            style={[styles.key, down && { backgroundColor: fill, borderColor: fill }]}
          >
            {Icon ? (
              <Icon size={20} color={colors[ink]} />
            ) : (
              <Text variant="small" weight="bold" color={ink}>
                {t('na')}
              </Text>
            )}
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tray: { padding: 3, borderRadius: radii.input, backgroundColor: colors.page },
  key: {
    minWidth: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 1,
    borderColor: colors.buttonOutline,
    backgroundColor: colors.white,
  },
});
