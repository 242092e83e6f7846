import Barcode from 'iconsax-react-nativejs/dist/cjs/Barcode';
import BatteryCharging from 'iconsax-react-nativejs/dist/cjs/BatteryCharging';
import Box from 'iconsax-react-nativejs/dist/cjs/Box';
import BoxRemove from 'iconsax-react-nativejs/dist/cjs/BoxRemove';
import BoxSearch from 'iconsax-react-nativejs/dist/cjs/BoxSearch';
import BoxTime from 'iconsax-react-nativejs/dist/cjs/BoxTime';
import Broom from 'iconsax-react-nativejs/dist/cjs/Broom';
import Category from 'iconsax-react-nativejs/dist/cjs/Category';
import ChemicalGlass from 'iconsax-react-nativejs/dist/cjs/ChemicalGlass';
import ClipboardClose from 'iconsax-react-nativejs/dist/cjs/ClipboardClose';
import CloudSnow from 'iconsax-react-nativejs/dist/cjs/CloudSnow';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import Drop from 'iconsax-react-nativejs/dist/cjs/Drop';
import Flash from 'iconsax-react-nativejs/dist/cjs/Flash';
import Health from 'iconsax-react-nativejs/dist/cjs/Health';
import LampOn from 'iconsax-react-nativejs/dist/cjs/LampOn';
import RotateLeft from 'iconsax-react-nativejs/dist/cjs/RotateLeft';
import Setting2 from 'iconsax-react-nativejs/dist/cjs/Setting2';
import ShieldCross from 'iconsax-react-nativejs/dist/cjs/ShieldCross';
import Ship from 'iconsax-react-nativejs/dist/cjs/Ship';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import TruckFast from 'iconsax-react-nativejs/dist/cjs/TruckFast';
import TruckRemove from 'iconsax-react-nativejs/dist/cjs/TruckRemove';
import Weight from 'iconsax-react-nativejs/dist/cjs/Weight';
import type { ReactNode } from 'react';
import type { ToneName } from '../theme/themes';
import type { IconComponent } from './Icon';
import { IconWell } from './IconWell';

export interface ModuleIconEntry {
  /** The value of `Module.icon`. Servers store it, so it never changes. */
  key: string;
  name: string;
  icon: IconComponent;
  tone: ToneName;
}

export const DEFAULT_MODULE_ICON: ModuleIconEntry = {
  key: 'general',
  name: 'General',
  icon: Category,
  tone: 'orange',
};

export const MODULE_ICONS: ModuleIconEntry[] = [
  { key: 'damaged-box', name: 'Damage', icon: BoxRemove, tone: 'orange' },
  { key: 'picking', name: 'Pick list', icon: ClipboardClose, tone: 'blue' },
  { key: 'warning', name: 'Warning', icon: Danger, tone: 'red' },
  { key: 'truck', name: 'Truck', icon: TruckFast, tone: 'violet' },
  { key: 'machine', name: 'Machine', icon: Setting2, tone: 'gray' },
  { key: 'cold', name: 'Cold', icon: CloudSnow, tone: 'teal' },
  { key: 'box', name: 'Box', icon: Box, tone: 'amber' },
  { key: 'missing-stock', name: 'Missing', icon: BoxSearch, tone: 'blue' },
  { key: 'delay', name: 'Delay', icon: BoxTime, tone: 'amber' },
  { key: 'refused-delivery', name: 'Refusal', icon: TruckRemove, tone: 'red' },
  { key: 'container', name: 'Container', icon: Ship, tone: 'teal' },
  { key: 'return', name: 'Return', icon: RotateLeft, tone: 'violet' },
  { key: 'first-aid', name: 'First aid', icon: Health, tone: 'red' },
  { key: 'safety', name: 'Safety', icon: ShieldCross, tone: 'green' },
  { key: 'power', name: 'Power', icon: Flash, tone: 'amber' },
  { key: 'leak', name: 'Leak', icon: Drop, tone: 'blue' },
  { key: 'cleaning', name: 'Cleaning', icon: Broom, tone: 'teal' },
  { key: 'chemical', name: 'Chemical', icon: ChemicalGlass, tone: 'violet' },
  { key: 'weight', name: 'Weight', icon: Weight, tone: 'gray' },
  { key: 'label', name: 'Label', icon: Barcode, tone: 'orange' },
  { key: 'battery', name: 'Battery', icon: BatteryCharging, tone: 'green' },
  { key: 'idea', name: 'Idea', icon: LampOn, tone: 'amber' },
  { key: 'waste', name: 'Waste', icon: Trash, tone: 'green' },
  DEFAULT_MODULE_ICON,
];

export function ModuleIcon({ iconKey, size }: { iconKey: string; size?: number }): ReactNode {
  const { icon, tone } = MODULE_ICONS.find(({ key }) => key === iconKey) ?? DEFAULT_MODULE_ICON;
  return <IconWell icon={icon} tone={tone} size={size} />;
}
