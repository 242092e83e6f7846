import type { Option } from '../../components/OptionButtons';

export type SectionName = 'modules' | 'users' | 'sites';

export interface SectionProps {
  /** Opens the sheet that adds an item to `section`. */
  onAdd(section: SectionName): void;
}

export const SECTION_OPTIONS: Option<SectionName>[] = [
  { value: 'modules', label: 'Modules' },
  { value: 'users', label: 'Users' },
  { value: 'sites', label: 'Sites' },
];
