import type { TradeIconName } from '@aplomb/domain/trades/trade';
import type { LucideIcon } from 'lucide-react-native';
import Bug from 'lucide-react-native/icons/bug';
import Building from 'lucide-react-native/icons/building';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Flame from 'lucide-react-native/icons/flame';
import Grid from 'lucide-react-native/icons/grid-2x2';
import Hammer from 'lucide-react-native/icons/hammer';
import Heater from 'lucide-react-native/icons/heater';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Leaf from 'lucide-react-native/icons/leaf';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Shield from 'lucide-react-native/icons/shield';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wifi from 'lucide-react-native/icons/wifi';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

export const iconsByName: Record<TradeIconName, LucideIcon> = {
  droplets: Droplets,
  flame: Flame,
  waves: Waves,
  zap: Zap,
  heater: Heater,
  snowflake: Snowflake,
  fan: Fan,
  key: KeyRound,
  window: Grid,
  house: House,
  wrench: Wrench,
  building: Building,
  sparkles: Sparkles,
  hammer: Hammer,
  paint: PaintRoller,
  leaf: Leaf,
  sun: Sun,
  shield: Shield,
  wifi: Wifi,
  bug: Bug,
};
