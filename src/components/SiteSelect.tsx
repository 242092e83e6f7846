import type { ComponentType, ReactNode } from 'react';
import type { Site } from '../api/generatedApi';
import { useBootstrap } from '../services/contexts';
import type { IconComponent } from './Icon';
import { Select } from './Select';
import type { SelectTriggerProps } from './SelectTrigger';

interface SiteSelectProps {
  site: Site;
  trigger?: ComponentType<SelectTriggerProps>;
  icon?: IconComponent;
  onChange(siteId: string): void;
}

export function SiteSelect({ site, ...props }: SiteSelectProps): ReactNode {
  const options = useBootstrap().sites.map(({ id, name }) => ({ value: id, label: name }));
  return <Select {...props} label="Site" options={options} value={site.id} valueText={site.name} />;
}
