import { can, type Permission } from '@aplomb/domain/access/roles';
import type { User } from '@aplomb/domain/team/user';
import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Contact from 'lucide-react-native/icons/contact';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mails from 'lucide-react-native/icons/mails';
import MapIcon from 'lucide-react-native/icons/map';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import UserIcon from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ComponentType } from 'react';
import { DueCount } from '@/components/registers/DueCount';
import type { shell } from '@/i18n/shell';

export interface Destination {
  name: keyof typeof shell;
  href: Href & string;
  icon: LucideIcon;
  /** Shows how many things there want attention. */
  Count?: ComponentType;
}

const today: Destination = { name: 'today', href: '/today', icon: CalendarCheck };
const profile: Destination = { name: 'profile', href: '/profile', icon: UserIcon };
const more: Destination = { name: 'more', href: '/more', icon: LayoutGrid };

const field: Destination[] = [
  today,
  { name: 'myMap', href: '/my-map', icon: MapIcon },
  { name: 'history', href: '/my-history', icon: History },
];

const office: (Destination & { needs: Permission })[] = [
  { name: 'planning', href: '/planning', icon: CalendarDays, needs: 'plan' },
  { name: 'map', href: '/map', icon: MapIcon, needs: 'plan' },
  { name: 'history', href: '/history', icon: History, needs: 'seeAllJobs' },
  { name: 'customers', href: '/customers', icon: Contact, needs: 'manageCustomers' },
  { name: 'billing', href: '/billing', icon: ReceiptEuro, needs: 'bill' },
  { name: 'messages', href: '/messages', icon: Mails, needs: 'seeMessages' },
  { name: 'trades', href: '/trades', icon: Wrench, needs: 'manageTrades' },
  { name: 'team', href: '/team', icon: Users, needs: 'seeTeam' },
  {
    name: 'registers',
    href: '/registers',
    icon: BadgeCheck,
    needs: 'manageRegisters',
    Count: DueCount,
  },
  { name: 'audit', href: '/audit', icon: ScrollText, needs: 'seeAudit' },
  { name: 'settings', href: '/settings', icon: Settings, needs: 'manageCompany' },
];

const OFFICE_TABS = 4;

export function homeOf(user: User): Href {
  return can(user, 'plan') ? '/planning' : today.href;
}

export function destinationsOf(user: User): Record<'rail' | 'capsule' | 'more', Destination[]> {
  if (!can(user, 'plan')) return { rail: field, capsule: [...field, profile], more: [] };
  const rail = [
    ...office.filter(({ needs }) => can(user, needs)),
    ...(user.worksInField ? [today] : []),
  ];
  return {
    rail,
    capsule: [...rail.slice(0, OFFICE_TABS), more],
    more: [...rail.slice(OFFICE_TABS), profile],
  };
}
