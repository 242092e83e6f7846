import type { ComponentType, ReactNode } from 'react';
import { useBootstrap } from '../services/contexts';
import { Select, type SelectOption } from './Select';
import { ChipTrigger, type SelectTriggerProps } from './SelectTrigger';

interface FilterProps<Value> {
  /** Undefined while the filter is off. */
  value: Value | undefined;
  trigger?: ComponentType<SelectTriggerProps>;
  placeholder?: string;
  onChange(value: Value | undefined): void;
}

interface FilterSelectProps<Value> extends FilterProps<Value> {
  label: string;
  /** The label of the first option, which turns the filter off. */
  allLabel: string;
  options: SelectOption<Value>[];
}

export function FilterSelect<Value>({
  allLabel,
  options,
  value,
  trigger = ChipTrigger,
  ...props
}: FilterSelectProps<Value>): ReactNode {
  return (
    <Select
      {...props}
      trigger={trigger}
      options={[{ value: undefined, label: allLabel }, ...options]}
      value={value}
      valueText={options.find((option) => option.value === value)?.label}
      isHighlighted={value !== undefined}
    />
  );
}

export function SiteFilter(props: FilterProps<string>): ReactNode {
  const options = useBootstrap().sites.map(({ id, name }) => ({ value: id, label: name }));
  return <FilterSelect {...props} label="Site" allLabel="All sites" options={options} />;
}
