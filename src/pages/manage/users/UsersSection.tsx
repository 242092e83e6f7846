import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Profile2User from 'iconsax-react-nativejs/dist/cjs/Profile2User';
import SearchStatus from 'iconsax-react-nativejs/dist/cjs/SearchStatus';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '../../../api/api';
import type { AdminUser } from '../../../api/generatedApi';
import { TouchableCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SearchBox } from '../../../components/SearchBox';
import { SPACING } from '../../../theme/tokens';
import { AdminList } from '../components/AdminList';
import type { SectionProps } from '../sections';
import { createUserSearch } from './userSearch';
import { UserSummary } from './UserSummary';

export function UsersSection({ onAdd }: SectionProps): ReactNode {
  const navigation = useNavigation();
  const query = api.useListUsersQuery();
  const listRef = useRef<FlashListRef<AdminUser>>(null);
  const [searchText, setSearchText] = useState('');
  const searchUsers = useMemo(() => query.data && createUserSearch(query.data), [query.data]);
  const users = useMemo(() => searchUsers?.(searchText), [searchUsers, searchText]);
  const isAdminAlone = query.data?.length === 1 && searchText === '';

  function changeSearch(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToTop();
  }

  return (
    <>
      <View style={{ paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap }}>
        <SearchBox label="Search name or email" value={searchText} onChange={changeSearch} />
      </View>
      <AdminList
        ref={listRef}
        query={query}
        items={users}
        emptyState={
          <EmptyState
            icon={SearchStatus}
            tone="gray"
            title="No users match"
            message="Try another part of the name or email."
            action={{ label: 'Show all users', onPress: () => changeSearch('') }}
          />
        }
        footer={
          isAdminAlone ? (
            <EmptyState
              icon={Profile2User}
              title="Only you so far"
              message="Operators file reports, and reviewers follow them up."
              action={{ label: 'Invite your team', onPress: () => onAdd('users') }}
            />
          ) : undefined
        }
        renderRow={(user) => (
          <TouchableCard
            style={{ paddingVertical: SPACING.gap }}
            onPress={() => navigation.navigate('UserDetail', { user })}
          >
            <UserSummary user={user} />
          </TouchableCard>
        )}
      />
    </>
  );
}
