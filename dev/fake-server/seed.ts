import { randomUUID } from 'node:crypto';
import type { AdminUser, Field, FieldKind, Site } from '../../src/api/generatedApi';
import testAccounts from '../test-accounts.json';
import type { FakeDatabase, NewUser, StoredModule } from './FakeDatabase';

export type AccountName = 'operator' | 'secondOperator' | 'reviewer' | 'admin';

export interface Seed {
  /** The operators belong to `north`, and the reviewer to both. */
  sites: Record<'north' | 'south', Site>;
  users: Record<AccountName, AdminUser>;
  /** Together they have every field kind. Only "Damage" is required. */
  modules: Record<'damagedPallet' | 'expiredStock', StoredModule>;
}

export function createField(label: string, kind: FieldKind, overrides?: Partial<Field>): Field {
  return { id: randomUUID(), label, kind, required: false, ...overrides };
}

export function seedDatabase(database: FakeDatabase): Seed {
  function addAccount(name: AccountName, access: Partial<NewUser>): AdminUser {
    const user = database.addUser({ ...testAccounts.users[name], ...access });
    database.passwordsByUserId.set(user.id, testAccounts.password);
    return user;
  }

  const north = database.addSite('North warehouse');
  const south = database.addSite('South factory');
  return {
    sites: { north, south },
    users: {
      operator: addAccount('operator', { siteIds: [north.id] }),
      secondOperator: addAccount('secondOperator', { siteIds: [north.id] }),
      reviewer: addAccount('reviewer', { role: 'reviewer', siteIds: [north.id, south.id] }),
      admin: addAccount('admin', { role: 'admin' }),
    },
    modules: {
      damagedPallet: database.saveModule({
        name: 'Damaged pallet',
        icon: 'damaged-box',
        active: true,
        fields: [
          createField('Damage', 'choice', { required: true, options: ['Crushed', 'Torn', 'Wet'] }),
          createField('Cartons affected', 'number', { min: 1, max: 99 }),
          createField('Can it still ship?', 'yesno'),
          createField('Photos', 'photos'),
          createField('Note', 'text'),
        ],
      }),
      expiredStock: database.saveModule({
        name: 'Expired stock',
        icon: 'delay',
        active: true,
        fields: [createField('Item barcode', 'barcode'), createField('Expiry date', 'date')],
      }),
    },
  };
}
