import Buildings from 'iconsax-react-nativejs/dist/cjs/Buildings';
import { useState, type ReactNode } from 'react';
import { api } from '../../../api/api';
import type { Site } from '../../../api/generatedApi';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconWell } from '../../../components/IconWell';
import { ListRow } from '../../../components/ListRow';
import { formatCount, joinParts } from '../../../domain/text';
import { AdminList } from '../components/AdminList';
import type { SectionProps } from '../sections';
import { SiteSheet } from './SiteSheet';
import { formatTimeZone, listSiteUsers } from './siteText';

export function SitesSection({ onAdd }: SectionProps): ReactNode {
  const query = api.useListSitesQuery();
  const { data: users } = api.useListUsersQuery();
  const [editedSite, setEditedSite] = useState<Site | null>(null);
  return (
    <>
      <AdminList
        query={query}
        items={query.data}
        emptyState={
          <EmptyState
            icon={Buildings}
            title="No site yet"
            message="Add each warehouse or factory where people file reports."
            action={{ label: 'Add a site', onPress: () => onAdd('sites') }}
          />
        }
        renderRow={(site) => (
          <Card isList style={{ paddingVertical: 4 }}>
            <ListRow
              leading={<IconWell icon={Buildings} tone="teal" />}
              title={site.name}
              subtitle={joinParts(
                formatTimeZone(site.timeZone),
                users && formatCount(listSiteUsers(site.id, users).length, 'user'),
              )}
              onPress={() => setEditedSite(site)}
            />
          </Card>
        )}
      />
      {editedSite && <SiteSheet site={editedSite} onClose={() => setEditedSite(null)} />}
    </>
  );
}
