import Category from 'iconsax-react-nativejs/dist/cjs/Category';
import { Fragment, useState, type ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Divider } from '../../../components/Layout';
import { ModuleIcon } from '../../../components/ModuleIcon';
import { SetupNeededState, useNeedsSetup } from '../../../components/SetupNeededState';
import { useActiveModules } from '../../../hooks/useCaptureOptions';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useBootstrap } from '../../../services/contexts';
import type { EmailPreferences } from '../useEmailPreferences';
import { SitePicker } from './SitePicker';
import { ToggleRow } from './ToggleRow';

/** The new-report toggles, for one site at a time. */
export function SiteSubscriptions({ preferences, saveChange }: EmailPreferences): ReactNode {
  const { sites } = useBootstrap();
  const modules = useActiveModules();
  const needsSetup = useNeedsSetup();
  const { refreshData, isRefreshing } = usePullToRefresh();
  const [selectedSiteId, setSelectedSiteId] = useState<string>();
  const site = sites.find(({ id }) => id === selectedSiteId) ?? sites[0];

  if (needsSetup) {
    return <SetupNeededState title="Nothing to follow yet" />;
  }
  if (!site || modules.length === 0) {
    return (
      <EmptyState
        icon={Category}
        title="Nothing to follow yet"
        message="Modules appear here as soon as your administrator creates them."
        action={{ label: 'Refresh', isBusy: isRefreshing, onPress: refreshData }}
      />
    );
  }

  const siteId = site.id;
  const allModuleIds = modules.map(({ id }) => id);
  const subscribedModuleIds = preferences.subscriptions
    .filter((subscription) => subscription.siteId === siteId)
    .map(({ moduleId }) => moduleId);
  return (
    <>
      <SitePicker site={site} onChange={setSelectedSiteId} />
      <Card isList>
        <ToggleRow
          title={`Every new report at ${site.name}`}
          isOn={allModuleIds.every((id) => subscribedModuleIds.includes(id))}
          onChange={(onNew) => saveChange({ siteId, moduleIds: allModuleIds, onNew })}
        />
        {modules.map(({ id, name, icon }) => (
          <Fragment key={id}>
            <Divider />
            <ToggleRow
              leading={<ModuleIcon iconKey={icon} size={38} />}
              title={name}
              isOn={subscribedModuleIds.includes(id)}
              onChange={(onNew) => saveChange({ siteId, moduleIds: [id], onNew })}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
