import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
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
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Footprints from 'lucide-react-native/icons/footprints';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Hand from 'lucide-react-native/icons/hand';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Minus from 'lucide-react-native/icons/minus';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Signpost from 'lucide-react-native/icons/signpost';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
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
  arrowDown: ArrowDown,
  arrowUp: ArrowUp,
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
  directions: Navigation,
  doNotCall: Ban,
  down: ChevronDown,
  drag: GripVertical,
  edit: Pencil,
  filter: ListFilter,
  flats: Building,
  forget: UserX,
  forward: ArrowRight,
  handBack: ClipboardCheck,
  house: House,
  import: FileDown,
  key: KeyRound,
  letter: Mail,
  list: List,
  literature: BookOpen,
  locate: LocateFixed,
  lock: Lock,
  map: MapIcon,
  message: MessageSquare,
  minus: Minus,
  more: Ellipsis,
  next: ChevronRight,
  notAtHome: DoorClosed,
  note: StickyNote,
  notInterested: Hand,
  order: ArrowDownUp,
  partner: Users,
  paste: ClipboardPaste,
  person: User,
  phone: Phone,
  pin: MapPin,
  repeat: Repeat,
  restore: ArchiveRestore,
  returnVisits: CalendarClock,
  route: Route,
  search: Search,
  select: ListChecks,
  send: Send,
  settings: Settings,
  share: Share,
  sheet: Table,
  skip: SkipForward,
  steps: Footprints,
  street: Signpost,
  study: GraduationCap,
  territories: LayoutGrid,
  ticked: SquareCheck,
  undo: Undo2,
  unticked: Square,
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
