import Buildings from 'iconsax-react-nativejs/dist/cjs/Buildings';
import type { ReactNode } from 'react';
import type { Site } from '../../../api/generatedApi';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SiteSelect } from '../../../components/SiteSelect';
import { useBootstrap } from '../../../services/contexts';

const MAX_SEGMENT_COUNT = 3;
/** The characters that fit across all segments on the narrowest phone. */
const MAX_SEGMENT_CHARACTERS = 36;

interface SitePickerProps {
  site: Site;
  onChange(siteId: string): void;
}

/** Nothing for one site, segments for a few short names, and a dropdown otherwise. */
export function SitePicker({ site, onChange }: SitePickerProps): ReactNode {
  const { sites } = useBootstrap();
  if (sites.length === 1) {
    return null;
  }
  const maxNameLength = MAX_SEGMENT_CHARACTERS / sites.length;
  if (sites.length > MAX_SEGMENT_COUNT || sites.some(({ name }) => name.length > maxNameLength)) {
    return <SiteSelect site={site} icon={Buildings} onChange={onChange} />;
  }
  return (
    <SegmentedControl
      label="Site"
      options={sites.map(({ id, name }) => ({ value: id, label: name }))}
      value={site.id}
      onChange={onChange}
    />
  );
}
