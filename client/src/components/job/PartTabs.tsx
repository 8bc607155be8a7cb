import { itemsLeft } from '@aplomb/domain/checklists/outcome';
import type { FieldJob } from '@aplomb/domain/field/days';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import Package from 'lucide-react-native/icons/package';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconDisc } from '@/components/shared/Avatar';
import { Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';
import { type JobPart, jobParts } from '@/controllers/field/useJobParts';

const icons = {
  photos: Camera,
  report: Mic,
  checklist: ListChecks,
  materials: Package,
  signature: Signature,
};

/** A part is ticked for the data that it holds, never for having been opened. */
function partsDone(job: FieldJob): Record<JobPart, boolean> {
  return {
    photos: job.photos.some(({ kind }) => kind === 'after'),
    report: job.reportEntries.length > 0,
    checklist: job.checklists.length > 0 && job.checklists.every((list) => itemsLeft(list) === 0),
    materials: job.materials.length > 0,
    signature: job.signature !== null,
  };
}

export function PartTabs({
  job,
  shown,
  onShow,
}: {
  job: FieldJob;
  shown: JobPart;
  onShow(part: JobPart): void;
}): ReactNode {
  const { t } = useTranslation('field');
  const done = partsDone(job);
  return (
    <Row role="tablist" gap={0} style={styles.tabs}>
      {jobParts.map((part) => {
        const selected = part === shown;
        const idleFill = done[part] ? colors.success : colors.page;
        return (
          <Tap
            key={part}
            role="tab"
            aria-selected={selected}
            label={done[part] ? t('partDone', { part: t(part) }) : t(part)}
            onPress={() => onShow(part)}
            style={styles.tab}
          >
            <IconDisc
              size={36}
              icon={done[part] && !selected ? Check : icons[part]}
              fill={selected ? colors.orange : idleFill}
              ink={selected || done[part] ? colors.white : colors.muted}
            />
            <Text
              variant="small"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              weight={selected ? 'bold' : 'regular'}
              color={selected ? 'strong' : 'muted'}
            >
              {t(part)}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: 6, borderRadius: radii.card, backgroundColor: colors.white },
  tab: { flex: 1, alignItems: 'center', gap: 4, paddingVertical: 10, borderRadius: radii.band },
});
