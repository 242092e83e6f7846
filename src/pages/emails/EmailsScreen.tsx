import { useRoute } from '@react-navigation/native';
import Message from 'iconsax-react-nativejs/dist/cjs/Message';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { StackHeader, TabHeader } from '../../components/Header';
import { IconWell } from '../../components/IconWell';
import { NoSiteScreen, useIsWaitingForSite } from '../../components/NoSiteScreen';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useBootstrap } from '../../services/contexts';
import { SiteSubscriptions } from './components/SiteSubscriptions';
import { ToggleRow } from './components/ToggleRow';
import { useEmailPreferences } from './useEmailPreferences';

/** A reviewer's tab, and a screen that an admin opens from Account. */
export function EmailsScreen(): ReactNode {
  const Header = useRoute().name === 'EmailSettings' ? StackHeader : TabHeader;
  const { user } = useBootstrap();
  const isWaitingForSite = useIsWaitingForSite();
  const { preferences, saveChange } = useEmailPreferences();
  const { refreshControl } = usePullToRefresh();

  if (isWaitingForSite) {
    return <NoSiteScreen title="Emails" />;
  }
  return (
    <Screen header={<Header title="Emails" subtitle={`Sent to ${user.email}`} />}>
      <ScreenScrollView refreshControl={refreshControl}>
        <RequestErrorBanner error={undefined} />
        <SiteSubscriptions preferences={preferences} saveChange={saveChange} />
        <Card isList>
          <ToggleRow
            leading={<IconWell icon={Message} tone="violet" size={38} />}
            title="Status changes"
            subtitle="On reports I commented on"
            isOn={preferences.onStatus}
            onChange={(onStatus) => saveChange({ onStatus })}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
