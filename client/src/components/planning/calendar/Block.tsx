import { priorityNames, statusNames } from '@aplomb/domain/interventions/names';
import { type PlannedJob, troubleNames } from '@aplomb/domain/planning/plan';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { statusTones } from '@/components/interventions/StatusPill';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { TradeIcon } from '@/components/trades/TradeIcon';
import { colors, tones } from '@/constants/theme';
import { deskEvents } from '@/device/pointer';
import type { ScreenFormats } from '@/i18n/useFormats';
import { followsDrag, useDrag } from './drag';
import type { BlockBox } from './grid';

export interface BlockActions {
  select(job: PlannedJob): void;
  openMenu(job: PlannedJob): void;
  /** Moves the job by an arrow key. False for any other key. */
  steer(job: PlannedJob, key: string, shift: boolean): boolean;
}

interface BlockProps {
  box: BlockBox;
  selected: boolean;
  faded: boolean;
  actions: BlockActions;
  formats: ScreenFormats;
}

export function Block({
  box: { job, x, y, width, height },
  selected,
  faded,
  actions,
  formats,
}: BlockProps): ReactNode {
  const held = useDrag((drag) => drag.grip?.job.id === job.id);
  const urgent = job.priority === 'emergency' && job.status !== 'completed';
  const { fill, ink } = tones[job.trouble ? 'red' : statusTones[job.status]];
  const time = formats.time(job.plannedStart);
  const status = formats.say(job.trouble ? troubleNames[job.trouble] : statusNames[job.status]);
  const Alarm = job.trouble ? TriangleAlert : urgent && Siren;
  const roomy = height >= 48;

  const label = [
    job.title,
    job.customerName,
    time,
    status,
    urgent && formats.say(priorityNames.emergency),
  ]
    .filter(Boolean)
    .join(', ');
  const keepFocus = (view: View | null): void => {
    if (useDrag.getState().steeredId === job.id) view?.focus();
  };
  return (
    <Tap
      ref={keepFocus}
      label={label}
      onPress={() => followsDrag() || actions.select(job)}
      {...deskEvents({
        onKey: (key, shift) => actions.steer(job, key, shift),
        onMenu: () => actions.openMenu(job),
      })}
      style={[
        styles.block,
        { left: x, top: y, width, height, backgroundColor: fill },
        roomy && styles.roomy,
        urgent && styles.urgent,
        selected && styles.selected,
        (held || faded) && styles.faded,
      ]}
    >
      <View style={styles.line}>
        {Alarm ? (
          <Alarm size={13} color={colors.danger} />
        ) : (
          roomy && <TradeIcon type={job.type} size={13} color={ink} />
        )}
        <Text
          grow
          numberOfLines={1}
          variant="small"
          weight="bold"
          style={[styles.time, { color: ink }]}
        >
          {time} {height >= 34 ? status : job.title}
        </Text>
      </View>
      {height >= 34 && (
        <Text numberOfLines={height >= 84 ? 2 : 1} variant="small" weight="bold" color="strong">
          {job.title}
        </Text>
      )}
      {height >= 62 && (
        <Text numberOfLines={1} variant="small">
          {job.customerName}
        </Text>
      )}
      {roomy && job.status === 'scheduled' && !job.seen && (
        <EyeOff size={12} color={ink} style={styles.unseen} />
      )}
      {roomy && job.status !== 'completed' && (
        <View style={[styles.edge, { backgroundColor: ink }]} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: 9,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  roomy: { justifyContent: 'flex-start', paddingTop: 4, borderRadius: 14 },
  urgent: { borderColor: colors.danger },
  selected: { borderColor: colors.navy },
  faded: { opacity: 0.3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  time: { fontSize: 11, letterSpacing: -0.1 },
  unseen: { position: 'absolute', right: 5, bottom: 2 },
  edge: {
    position: 'absolute',
    bottom: 2,
    alignSelf: 'center',
    width: 20,
    height: 3,
    borderRadius: 2,
    opacity: 0.25,
  },
});
