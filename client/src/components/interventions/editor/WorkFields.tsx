import { afterChangeOfWork, type Work } from '@aplomb/domain/trades/combine';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrades } from '@/api/trades';
import { Chip } from '@/components/shared/Chips';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { Select } from '@/components/shared/form/Select';
import { useField } from '@/components/shared/form/useField';
import { Options } from '@/components/shared/Options';
import { Popover } from '@/components/shared/Popover';
import { Column, Row } from '@/components/shared/Stack';
import { TradeDisc } from '@/components/trades/TradeDisc';
import type { JobEditing } from '@/controllers/interventions/useJobEditor';
import { useFormats } from '@/i18n/useFormats';

function Removable({ name, onRemove }: { name: string; onRemove(): void }): ReactNode {
  const { t } = useTranslation('jobEditor');
  return <Chip active text={name} icon={X} label={t('removeNamed', { name })} onPress={onRemove} />;
}

/** Job types, from any trade. They fill in the trade, title, skills and duration. */
export function WorkField({ form, values }: JobEditing): ReactNode {
  const { t } = useTranslation('jobEditor');
  const { say, language } = useFormats();
  const trades = useTrades();
  const { error, onChange: setType } = useField({ form, name: 'type' });

  const workOf = (type: string, codes: string[]): Work | undefined => {
    const trade = trades.trade(type);
    return trade && { trade, jobTypes: codes.flatMap((code) => trades.jobType(code) ?? []) };
  };
  const setWork = (codes: string[], bareTrade = ''): void => {
    const type = trades.jobType(codes[0] ?? '')?.trade ?? bareTrade;
    const former = workOf(values.type, values.jobTypes);
    const job = afterChangeOfWork(values, former, workOf(type, codes), language);
    setType(type);
    form.setValue('jobTypes', codes);
    form.setValue('title', job.title);
    form.setValue('requiredSkills', job.requiredSkills);
    if (job.durationMin) form.setValue('durationMin', String(job.durationMin));
  };
  const pick = (value: string): void => {
    const [trade, jobType] = value.split('/');
    setWork(jobType ? [...new Set([...values.jobTypes, jobType])] : [], trade);
  };

  const options = trades.active.flatMap(({ code, names, jobTypes }) => {
    const leading = <TradeDisc type={code} size={28} />;
    return [
      ...jobTypes.map((jobType) => ({
        value: `${code}/${jobType.code}`,
        label: say(jobType.names),
        detail: say(names),
        leading,
      })),
      { value: `${code}/`, label: t('otherWork', { trade: say(names) }), leading },
    ];
  });
  return (
    <Column gap={8}>
      <Select
        label={t('work')}
        error={error}
        options={options}
        value={null}
        placeholder={values.type ? t('addWork') : undefined}
        onChange={pick}
      />
      {values.type !== '' && (
        <Row wrap>
          {values.jobTypes.map((code) => (
            <Removable
              key={code}
              name={trades.jobTypeName(code)}
              onRemove={() => setWork(values.jobTypes.filter((other) => other !== code))}
            />
          ))}
          {values.jobTypes.length === 0 && (
            <Removable name={trades.tradeName(values.type)} onRemove={() => setWork([])} />
          )}
        </Row>
      )}
    </Column>
  );
}

export function SkillsField({ form, values: { requiredSkills } }: JobEditing): ReactNode {
  const { t } = useTranslation('jobEditor');
  const { skillName, skillOptions } = useTrades();
  const toggle = (skill: string): void => {
    const others = requiredSkills.filter((other) => other !== skill);
    form.setValue('requiredSkills', requiredSkills.includes(skill) ? others : [...others, skill], {
      shouldDirty: true,
    });
  };
  return (
    <FieldFrame label={t('skills')}>
      <Row wrap>
        {requiredSkills.map((skill) => (
          <Removable key={skill} name={skillName(skill)} onRemove={() => toggle(skill)} />
        ))}
        <Popover
          title={t('skills')}
          trigger={(open) => <Chip text={t('addSkill')} icon={Plus} onPress={open} />}
        >
          {() => <Options options={skillOptions} chosen={requiredSkills} onPick={toggle} />}
        </Popover>
      </Row>
    </FieldFrame>
  );
}
