import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AdminUser } from '../../../api/generatedApi';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Column, Row } from '../../../components/Layout';
import { joinParts } from '../../../domain/text';
import { describeSites, ROLE_NAMES } from '../../../domain/users';
import { useBootstrap } from '../../../services/contexts';
import { SPACING } from '../../../theme/tokens';
import { canSignIn, UserBadge } from './UserBadge';

export function UserSummary({ user }: { user: AdminUser }): ReactNode {
  const { sites } = useBootstrap();
  return (
    <Row>
      <Avatar name={user.displayName} />
      <Column isFlexible gap={1}>
        <Row gap={2} style={styles.title}>
          <AppText variant="bodyStrong" tone={user.active ? 'primary' : 'secondary'}>
            {user.displayName}
          </AppText>
          <UserBadge user={user} />
        </Row>
        <AppText variant="caption" tone={user.active ? 'primary' : 'secondary'}>
          {joinParts(!canSignIn(user) && ROLE_NAMES[user.role], describeSites(user, sites))}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {user.email}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.small },
});
