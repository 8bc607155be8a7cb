import { lineFromPrice } from '@aplomb/domain/billing/lines';
import { unitNames } from '@aplomb/domain/materials/priceList';
import BookOpen from 'lucide-react-native/icons/book-open';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { Form } from '@/components/shared/form/Form';
import { Options } from '@/components/shared/Options';
import { Popover } from '@/components/shared/Popover';
import { Column, Row } from '@/components/shared/Stack';
import { useSession } from '@/context/session';
import { blankLine, typedLine } from '@/controllers/billing/draftValues';
import type { DraftEditing } from '@/controllers/billing/useDraftEditor';
import { useFormats } from '@/i18n/useFormats';
import { LineFields, LineTitles } from './LineFields';

export function LinesEditor({ form, prices, terms, customer, usualRate }: DraftEditing): ReactNode {
  const { t } = useTranslation('billing');
  const { say, money, language } = useFormats();
  const { company } = useSession();
  const { fields, append, remove, move } = useFieldArray({ control: form.control, name: 'lines' });
  const printedIn = customer?.language ?? company.language;

  const lastRate = (): string => form.getValues('lines').at(-1)?.vatRate ?? usualRate;
  const addLine = async (): Promise<void> =>
    append(blankLine(lastRate()), { focusName: `lines.${fields.length}.desc` });
  const addDiscount = (): void =>
    append(
      {
        ...blankLine(lastRate()),
        desc: t('discount', { lng: printedIn }),
        unit: 'flat',
        unitPrice: '-',
      },
      { focusName: `lines.${fields.length}.unitPrice` },
    );
  const addPrice = (code: string): void => {
    const item = prices.find((price) => price.code === code);
    if (!item) return;
    const { lines, reverseCharge } = form.getValues();
    const vatRate = terms.vatExempt || reverseCharge ? 0 : item.vatRate;
    const last = lines.at(-1);
    if (last && !last.desc && !last.unitPrice) remove(lines.length - 1);
    append(typedLine({ ...lineFromPrice(item, printedIn), vatRate }, language), {
      shouldFocus: false,
    });
  };
  const options = prices.map(({ code, names, unit, unitPrice }) => ({
    value: code,
    label: say(names),
    detail: `${money(unitPrice)} / ${say(unitNames[unit])}`,
  }));

  return (
    <Section title={t('lines')} aside={fields.length}>
      <FieldFrame error={form.failure?.fields?.lines}>
        <Form form={{ ...form, submit: addLine }}>
          <Column gap={8}>
            <LineTitles />
            {fields.map(({ id }, index) => (
              <LineFields
                key={id}
                control={form.control}
                index={index}
                isLast={index === fields.length - 1}
                move={move}
                remove={remove}
              />
            ))}
          </Column>
        </Form>
      </FieldFrame>
      <Row wrap>
        <Popover
          title={t('fromPriceList')}
          minWidth={380}
          trigger={(open) => (
            <Button look="navy" icon={BookOpen} label={t('fromPriceList')} onPress={open} />
          )}
        >
          {(close) => (
            <Options
              options={options}
              chosen={[]}
              onPick={(code) => {
                close();
                addPrice(code);
              }}
            />
          )}
        </Popover>
        <Button look="outline" icon={Plus} label={t('addLine')} onPress={addLine} />
        <Button look="outline" icon={Minus} label={t('discount')} onPress={addDiscount} />
      </Row>
    </Section>
  );
}
