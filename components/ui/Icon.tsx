import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Hand from 'lucide-react-native/icons/hand';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Signpost from 'lucide-react-native/icons/signpost';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';

import type { ColorName, ToneName } from '@/constants/theme';
import { useLook } from '@/lib/theme/useLook';

const GLYPHS = {
  add: Plus,
  addPerson: UserPlus,
  alarm: AlarmClock,
  answered: DoorOpen,
  archive: Archive,
  back: ChevronLeft,
  backup: HardDriveDownload,
  bell: Bell,
  bellOff: BellOff,
  calendar: Calendar,
  campaign: RotateCcw,
  check: Check,
  close: X,
  conversation: MessageCircle,
  delete: Trash,
  doNotCall: Ban,
  down: ChevronDown,
  edit: Pencil,
  flats: Building,
  forward: ArrowRight,
  house: House,
  import: FileDown,
  list: List,
  literature: BookOpen,
  locate: LocateFixed,
  map: MapIcon,
  more: Ellipsis,
  next: ChevronRight,
  notAtHome: DoorClosed,
  notInterested: Hand,
  order: ArrowDownUp,
  person: User,
  pin: MapPin,
  restore: ArchiveRestore,
  returnVisits: CalendarClock,
  search: Search,
  settings: Settings,
  share: Share,
  street: Signpost,
  territories: LayoutGrid,
  up: ChevronUp,
  warning: TriangleAlert,
};

const FIXED_SIZE = { flexShrink: 0 };

export type Glyph = keyof typeof GLYPHS;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  /** Takes the place of `color`, for an icon on that tone's fill. */
  tone?: ToneName;
}

export const Icon = memo(function Icon({ glyph, size = 20, color = 'text', tone }: IconProps): ReactNode {
  const { colors } = useLook();
  const Drawing = GLYPHS[glyph];
  return (
    <Drawing
      aria-hidden
      size={size}
      color={tone ? colors.tones[tone].text : colors[color]}
      style={FIXED_SIZE}
    />
  );
});
