import type { ReactNode } from 'react';
import type { AdminUser, Role } from '../../../api/generatedApi';
import { Badge } from '../../../components/Badge';
import { ROLE_NAMES } from '../../../domain/users';
import type { ToneName } from '../../../theme/themes';

const ROLE_TONES: Record<Role, ToneName> = { operator: 'green', reviewer: 'blue', admin: 'violet' };

export function canSignIn({ active, invitation }: AdminUser): boolean {
  return active && invitation === 'accepted';
}

/** Shows the user's role, or the reason why they cannot sign in. */
export function UserBadge({ user }: { user: AdminUser }): ReactNode {
  if (!user.active) {
    return <Badge label="Deactivated" tone="gray" />;
  }
  switch (user.invitation) {
    case 'pending':
      return <Badge label="Invited" tone="amber" />;
    case 'expired':
      return <Badge label="Expired" tone="red" />;
    case 'accepted':
      return <Badge label={ROLE_NAMES[user.role]} tone={ROLE_TONES[user.role]} />;
  }
}
