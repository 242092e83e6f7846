import { useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SectionTitle, StackHeader } from '../../../components/Header';
import { RequestErrorBanner } from '../../../components/RequestErrorBanner';
import { FOOTER_BUTTON, Screen, ScreenScrollView } from '../../../components/Screen';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import type { StackScreenProps } from '../../../routes/paramLists';
import { AccessCard } from './AccessCard';
import { ProfileFields } from './ProfileFields';
import { UserSummary } from './UserSummary';
import { useUserForm } from './useUserForm';

export function UserDetailScreen({ route }: StackScreenProps<'UserDetail'>): ReactNode {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useUserForm(route.params.user, () => scrollRef.current?.scrollTo({ y: 0 }));
  return (
    <Screen
      header={<StackHeader title="Edit user" />}
      footer={
        <Button
          label="Save changes"
          isBusy={form.isSaving}
          isDisabled={!form.hasChanges}
          style={FOOTER_BUTTON}
          onPress={form.saveUser}
        />
      }
    >
      <ScreenScrollView ref={scrollRef}>
        <RequestErrorBanner error={form.error} />
        <Card>
          <UserSummary user={form.user} />
        </Card>
        <Card>
          <ProfileFields control={form.control} />
          {form.isDemotingSelf && (
            <Banner message="You will no longer manage modules, users and sites" />
          )}
        </Card>
        <SectionTitle title="Access" />
        <AccessCard user={form.user} />
      </ScreenScrollView>
      <UnsavedChangesGuard hasChanges={form.hasChanges} isSaved={form.isSaved} />
    </Screen>
  );
}
