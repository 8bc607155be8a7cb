import { standingNames } from '@aplomb/domain/checklists/names';
import type { EventType } from '@aplomb/domain/interventions/events';
import { statusNames } from '@aplomb/domain/interventions/names';
import { starCount } from '@aplomb/domain/reviews/review';
import Camera from 'lucide-react-native/icons/camera';
import Cog from 'lucide-react-native/icons/cog';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import GitCompare from 'lucide-react-native/icons/git-compare';
import Hand from 'lucide-react-native/icons/hand';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import Mic from 'lucide-react-native/icons/mic';
import Package from 'lucide-react-native/icons/package';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signature from 'lucide-react-native/icons/signature';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { clockFace } from '@/components/field/Stopwatch';
import { billing, chargeChanged } from '@/controllers/billing/billingSentence';
import { message } from './messageSentence';
import { changed, created, status } from './planSentences';
import { bold, type Teller } from './voice';

/** How each kind of event reads. A kind that is missing here does not compile. */
export const sentences: { [Type in EventType]: Teller<Type> } = {
  created,
  changed,
  status,
  message,
  billing,
  charge_changed: chargeChanged,
  seen: (_, { t, who }) => ({ icon: Eye, text: t('seen', { who }) }),

  photo_added: ({ facts }, { t, who, run }) => ({
    icon: Camera,
    text: t(`photo_${facts.kind}`, { who, count: run.length }),
  }),
  photo_removed: (_, { t, who }) => ({ icon: Camera, text: t('photoRemoved', { who }) }),
  report_added: ({ facts: { durationSec } }, { t, who }) =>
    durationSec === null
      ? { icon: PenLine, text: t('typed', { who }) }
      : { icon: Mic, text: t('dictated', { who, length: clockFace(durationSec) }) },
  report_removed: (_, { t, who }) => ({ icon: PenLine, text: t('reportRemoved', { who }) }),
  signed: ({ note }, { t }) => ({
    icon: Signature,
    text: note ? t('signedBy', { signer: bold(note) }) : t('signed'),
    details: [],
  }),

  checklist_saved: ({ facts: { names, outcome } }, { t, who, say }) => ({
    icon: ListChecks,
    fill: outcome === 'non_compliant' ? 'danger' : undefined,
    text: t('checklist', { who, name: t('quoted', { words: say(names) }) }),
    details: [outcome && say(standingNames[outcome])],
  }),
  danger_found: ({ facts }, { t, who, say }) => ({
    icon: TriangleAlert,
    fill: 'danger',
    text: t('danger', { who, label: say(facts.labels) }),
  }),
  material_changed: ({ facts }, { t, who, run }) => ({
    icon: Package,
    text: t(`material_${facts.change}`, { who }),
    details: [...new Set(run.map(({ note }) => note))],
  }),
  labour_corrected: ({ facts: { minutes } }, { t, who, duration }) => ({
    icon: Timer,
    text: t(minutes === null ? 'labourReset' : 'labour', { who, duration: duration(minutes ?? 0) }),
  }),
  equipment_changed: ({ facts, note }, { t, who }) => ({
    icon: Cog,
    text: t(`equipment_${facts.change}`, { who }),
    details: [note],
  }),
  defect_closed: ({ facts }, { t, who, say }) => ({
    icon: ShieldCheck,
    fill: 'success',
    text: t('defectClosed', { who, label: say(facts.labels) }),
  }),
  follow_up_drafted: ({ facts }, { t }) => ({
    icon: CornerDownRight,
    text: t('followUp', { number: bold(facts.number) }),
  }),

  halted: (_, { t, who }) => ({ icon: Hand, fill: 'orange', text: t('halted', { who }) }),
  arrival_text_skipped: ({ facts }, { t, duration }) => ({
    icon: MessageSquareOff,
    fill: 'muted',
    text: t('arrivalSkipped', { duration: duration(facts.lateMin) }),
  }),
  conflict: (_, { t, who }) => ({ icon: GitCompare, fill: 'orange', text: t('conflict', { who }) }),
  move_overruled: ({ facts }, { t, who, say }) => ({
    icon: GitCompare,
    fill: 'orange',
    text: t('overruled', { who, status: say(statusNames[facts.to]) }),
  }),
  conflict_reviewed: ({ facts }, { t, who }) => ({
    icon: GitCompare,
    text: t(facts.decision, { who }),
  }),

  report_built: ({ facts }, { t }) => ({ icon: FileText, text: t('reportBuilt', facts) }),
  report_failed: ({ facts }, { t }) => ({
    icon: FileText,
    fill: 'danger',
    text: t('reportFailed', facts),
  }),
  reviewed: ({ facts }, { t, say }) => ({
    icon: Star,
    fill: 'orange',
    text: t('reviewed', { stars: bold(say(starCount(facts.rating))) }),
  }),
  note_added: (_, { t, who }) => ({ icon: StickyNote, text: t('noteAdded', { who }) }),
  note_removed: (_, { t, who }) => ({ icon: StickyNote, text: t('noteRemoved', { who }) }),
};
