import Buildings from 'iconsax-react-nativejs/dist/cjs/Buildings';
import Category from 'iconsax-react-nativejs/dist/cjs/Category';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Grid } from '../../components/Grid';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { NoSiteState } from '../../components/NoSiteState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ChipTrigger } from '../../components/SelectTrigger';
import { SiteSelect } from '../../components/SiteSelect';
import { useActiveModules, useCurrentSite } from '../../hooks/useCaptureOptions';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { siteSelected } from '../../redux/cacheSlice';
import { useAppDispatch } from '../../redux/hooks';
import { useBootstrap } from '../../services/contexts';
import { SPACING } from '../../theme/tokens';
import { ModuleTile } from './components/ModuleTile';
import { MyReportsCard } from './components/MyReportsCard';
import { ScanCard } from './components/ScanCard';
import { SyncBadge } from './components/SyncBadge';

export function HomeScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { sites, company } = useBootstrap();
  const site = useCurrentSite();
  const modules = useActiveModules();
  const { refreshControl, refreshData, isRefreshing } = usePullToRefresh();

  return (
    <Screen
      header={
        <Row style={styles.header}>
          {site && sites.length > 1 ? (
            <SiteSelect
              site={site}
              trigger={ChipTrigger}
              icon={Buildings}
              onChange={(siteId) => dispatch(siteSelected(siteId))}
            />
          ) : (
            <Row isFlexible gap={6}>
              <Icon icon={Buildings} size={18} />
              <AppText variant="label" numberOfLines={2}>
                {site?.name ?? company.name}
              </AppText>
            </Row>
          )}
          <SyncBadge />
        </Row>
      }
    >
      <ScreenScrollView refreshControl={refreshControl}>
        <AppText role="heading" variant="title">
          What happened?
        </AppText>
        {!site && <NoSiteState />}
        {site && modules.length === 0 && (
          <EmptyState
            icon={Category}
            title="No module yet, ask your administrator"
            message="Modules appear here as soon as they are created."
            action={{ label: 'Refresh', isBusy: isRefreshing, onPress: refreshData }}
          />
        )}
        {site && modules.length > 0 && (
          <>
            <Grid>
              {modules.map((module, index) => (
                <ModuleTile key={module.id} module={module} index={index} />
              ))}
            </Grid>
            <ScanCard />
            <MyReportsCard />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
  },
});
