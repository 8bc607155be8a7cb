import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/shared/Chips';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors } from '@/constants/theme';
import type { ItemControl } from '@/controllers/checklists/useChecklistAnswers';
import { TickBox } from '@/device/TickBox';
import { useFormats } from '@/i18n/useFormats';
import { Failure, type ItemPhotos } from './Failure';
import { ItemHint } from './ItemHint';
import { Keys } from './Keys';
import { ReadingBox } from './ReadingBox';
import { WordsBox } from './WordsBox';

function Choices({ control: { item, boxes, settle } }: { control: ItemControl }): ReactNode {
  const { say } = useFormats();
  return (
    <Row wrap gap={6} role="radiogroup" aria-label={say(item.labels)}>
      {item.options?.map(({ code, labels }) => {
        const chosen = boxes.value === code;
        return (
          <Chip
            key={code}
            role="radio"
            aria-checked={chosen}
            active={chosen}
            text={say(labels)}
            onPress={() => settle({ result: null, value: chosen ? null : code })}
          />
        );
      })}
    </Row>
  );
}

export function ItemRow({
  control,
  photos,
}: {
  control: ItemControl;
  photos?: ItemPhotos;
}): ReactNode {
  const { t } = useTranslation('checklists');
  const { say } = useFormats();
  const { item, boxes, answer, fault, typingValue, settle } = control;
  const label = say(item.labels);
  const ticked = boxes.result === 'ok';
  // On the way to 21, a 2 is not yet a failure.
  const failed = (typingValue && answer.level !== 'danger' ? item : answer).result === 'nok';
  return (
    <Column gap={8} style={styles.row}>
      <Row gap={6}>
        <Column grow gap={1}>
          <Text variant="strong">{label}</Text>
          <ItemHint item={item} />
          {item.optional && <Text variant="small">{t('optional')}</Text>}
        </Column>
        {item.kind === 'reading' && <ReadingBox control={control} />}
        {item.kind === 'tick' && (
          <TickBox
            label={label}
            value={ticked}
            color={ticked ? colors.success : colors.inputOutline}
            onValueChange={(on) => settle({ result: on ? 'ok' : null })}
            reach={10}
            style={styles.tick}
          />
        )}
        {item.kind !== 'text' && (
          <Keys control={control} results={item.kind === 'check' ? ['nok', 'ok', 'na'] : ['na']} />
        )}
      </Row>
      {item.kind === 'choice' && <Choices control={control} />}
      {item.kind === 'text' && <WordsBox control={control} field="value" label={label} />}
      {fault?.field === 'value' && <FieldFrame error={say(fault.text)} />}
      {failed && <Failure control={control} photos={photos} />}
      {!failed && Boolean(boxes.comment || item.comment) && (
        <WordsBox control={control} field="comment" label={t('commentOn', { item: label })} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 12, borderBottomWidth: 1, borderBottomColor: colors.divider },
  tick: { width: 24, height: 24 },
});
