import Global from 'iconsax-react-nativejs/dist/cjs/Global';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { api } from '../../../api/api';
import type { SiteInput } from '../../../api/generatedApi';
import { Banner } from '../../../components/Banner';
import { FormField } from '../../../components/FormField';
import { Select } from '../../../components/Select';
import { useAppSelector } from '../../../redux/hooks';
import { getDeviceTimeZone } from '../../../services/deviceLocale';
import { formatTimeZone } from './siteText';

export function TimeZoneField({ control }: { control: Control<SiteInput> }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'timeZone' });
  const { data: timeZones = [], isError, refetch } = api.useListTimeZonesQuery();
  const isConnected = useAppSelector((state) => state.device.isConnected);
  // The selected and the device's time zone come first. The server may list them by another name.
  const options = [...new Set([field.value, getDeviceTimeZone(), ...timeZones])].map(
    (timeZone) => ({ value: timeZone, label: formatTimeZone(timeZone) }),
  );
  return (
    <FormField label="Time zone" hint="For times in emails" error={fieldState.error?.message}>
      <Select
        label="Time zone"
        icon={Global}
        options={options}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
      />
      {isError && isConnected && (
        <Banner
          message="Other time zones did not load"
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
    </FormField>
  );
}
