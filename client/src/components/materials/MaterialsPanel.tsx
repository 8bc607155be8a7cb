import { dotted } from '@aplomb/domain/text/dotted';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrades } from '@/api/trades';
import type { PanelProps } from '@/components/job/panel';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chips';
import { Columns } from '@/components/shared/Columns';
import { Options } from '@/components/shared/Options';
import { Popover } from '@/components/shared/Popover';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useTimeOnSite } from '@/controllers/field/useTimeOnSite';
import { useMaterials } from '@/controllers/materials/useMaterials';
import { useFormats } from '@/i18n/useFormats';
import { LabourCard } from './LabourCard';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import { MaterialsList } from './MaterialsList';

/** The Materials tab of a job. */
export function MaterialsPanel({ job, editable }: PanelProps): ReactNode {
  const { t } = useTranslation('materials');
  const { say } = useFormats();
  const { tradeName } = useTrades();
  const onSiteMin = useTimeOnSite(job);
  const { parts, suggested, editing, edit, pick, startFreeLine, save, step } = useMaterials(job);
  if (!editable) return <MaterialsList job={job} />;

  const options = parts.map(({ code, names, trade, unit }) => ({
    value: code,
    label: say(names),
    detail: dotted(trade && tradeName(trade), t(`unit_${unit}`)),
  }));
  return (
    <>
      <Section title={t('title')} aside={job.materials.length || undefined}>
        {job.materials.length === 0 && <Text variant="secondary">{t('noneYet')}</Text>}
        {job.materials.map((line) => (
          <LineRow
            key={line.id}
            line={line}
            onStep={(by) => step(line, by)}
            onEdit={() => edit(line)}
          />
        ))}
        {suggested.length > 0 && (
          <Column gap={8}>
            <Text variant="label">{t('usual')}</Text>
            <Row wrap gap={6}>
              {suggested.map((part) => (
                <Chip
                  key={part.code}
                  icon={Plus}
                  text={say(part.names)}
                  label={t('addNamed', { name: say(part.names) })}
                  onPress={() => pick(part)}
                />
              ))}
            </Row>
          </Column>
        )}
        <Columns min={130} gap={8}>
          <Popover
            title={t('priceList')}
            minWidth={340}
            trigger={(open) => (
              <Button look="navy" icon={Search} label={t('priceList')} onPress={open} />
            )}
          >
            {(close) => (
              <Options
                options={options}
                chosen={job.materials.flatMap(({ code }) => code ?? [])}
                onPick={(code) => {
                  close();
                  parts.filter((part) => part.code === code).forEach(pick);
                }}
              />
            )}
          </Popover>
          <Button look="outline" icon={PenLine} label={t('freeLine')} onPress={startFreeLine} />
        </Columns>
      </Section>
      <LabourCard job={{ ...job, onSiteMin }} />
      {editing && (
        <LineSheet jobId={job.id} line={editing} onSave={save} onClose={() => edit(null)} />
      )}
    </>
  );
}
