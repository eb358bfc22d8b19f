import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import Boxes from 'lucide-react-native/icons/boxes';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import Radio from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Wrench from 'lucide-react-native/icons/wrench';

/** The sidebar on a desk. On a phone, those that are not tabs are under More. */
export const sections = [
  { name: 'home', label: 'Home', icon: House, isTab: true },
  { name: 'rounds', label: 'Rounds', icon: ClipboardCheck, isTab: true },
  { name: 'assets', label: 'Assets', icon: Boxes, isTab: true },
  { name: 'work', label: 'Work', icon: Wrench, isTab: true },
  { name: 'alerts', label: 'Alerts', icon: Bell, isTab: true },
  { name: 'schedule', label: 'Schedule', icon: CalendarDays, isTab: false },
  { name: 'handover', label: 'Handover', icon: ArrowLeftRight, isTab: false },
  { name: 'sensors', label: 'Sensors', icon: Radio, isTab: false },
  { name: 'purchasing', label: 'Purchasing', icon: ShoppingCart, isTab: false },
  { name: 'reports', label: 'Reports', icon: ChartColumn, isTab: false },
  { name: 'settings', label: 'Settings', icon: Settings, isTab: false },
] as const;

export type SectionName = (typeof sections)[number]['name'] | 'more';
