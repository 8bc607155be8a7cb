import type { FieldAction } from '@aplomb/domain/field/actions';
import { statusNames } from '@aplomb/domain/interventions/names';
import { dotted } from '@aplomb/domain/text/dotted';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Coffee from 'lucide-react-native/icons/coffee';
import FileText from 'lucide-react-native/icons/file-text';
import GitCompare from 'lucide-react-native/icons/git-compare';
import Hand from 'lucide-react-native/icons/hand';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import Navigation from 'lucide-react-native/icons/navigation';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CaptureImage } from '@/components/captures/CaptureImage';
import { IconDisc } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Pill } from '@/components/shared/Pill';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Text } from '@/components/shared/Text';
import type { WaitingItem } from '@/controllers/field/useWaitingList';
import { useFormats } from '@/i18n/useFormats';

const icons: Record<FieldAction['type'], LucideIcon> = {
  move: Navigation,
  trade: ListChecks,
  halt: Hand,
  addPhoto: Camera,
  captionPhoto: Camera,
  removePhoto: Camera,
  addRecording: Mic,
  writeReport: FileText,
  removeReport: Mic,
  sign: Signature,
  startBreak: Coffee,
  endBreak: Coffee,
  acknowledgeConflict: GitCompare,
};
const stateTones = { sending: 'blue', waiting: 'amber', held: 'grey', stuck: 'red' } as const;

function useActionName(action: FieldAction): string {
  const { t } = useTranslation('sync');
  const { say } = useFormats();
  if (action.type === 'move') return t('move', { status: say(statusNames[action.status]) });
  if (action.type === 'trade') return t(action.write.kind);
  return action.type === 'addPhoto' ? t(`addPhoto_${action.kind}`) : t(action.type);
}

export function WaitingRow({ item }: { item: WaitingItem }): ReactNode {
  const { t } = useTranslation('sync');
  const { shortDay, time } = useFormats();
  const { entry, state, share } = item;
  const { action } = entry;
  const name = useActionName(action);
  return (
    <>
      <ListRow
        title={name}
        detail={dotted(entry.jobNumber, `${shortDay(entry.at)}, ${time(entry.at)}`)}
        leading={
          action.type === 'addPhoto' ? (
            <CaptureImage id={action.id} fileKey={entry.id} alt={name} style={styles.thumb} />
          ) : (
            <IconDisc icon={icons[action.type]} />
          )
        }
        trailing={<Pill tone={stateTones[state]} label={t(state)} />}
      >
        {'text' in action && action.text !== '' && (
          <Text selectable numberOfLines={state === 'stuck' ? undefined : 2}>
            {action.text}
          </Text>
        )}
        {state === 'held' && <Text variant="small">{t('heldHint')}</Text>}
        {state === 'sending' && entry.file && <ProgressBar label={t('sending')} share={share} />}
      </ListRow>
      {state === 'stuck' && (
        <Notice tone="red" text={entry.refusal ?? t('serverFails')}>
          <Button look="navy" label={t('retry')} onPress={item.retry} />
          <Button look="dangerOutline" label={t('discard')} onPress={item.discard} />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({ thumb: { width: 40, height: 40, borderRadius: 12 } });
