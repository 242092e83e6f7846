import type { ReactNode } from 'react';
import { ListRow } from '../../../components/ListRow';
import { Toggle } from '../../../components/Toggle';
import { useAppSelector } from '../../../redux/hooks';

interface ToggleRowProps {
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A preference that the server stores, so it is disabled offline. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  const isConnected = useAppSelector((state) => state.device.isConnected);
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Toggle label={rowProps.title} isOn={isOn} isDisabled={!isConnected} onChange={onChange} />
      }
    />
  );
}
