import { useNavigation } from '@react-navigation/native';
import Lock from 'iconsax-react-nativejs/dist/cjs/Lock';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { TabHeader } from '../../components/Header';
import { IconWell } from '../../components/IconWell';
import { Column, Divider, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import type { Option } from '../../components/OptionButtons';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { describeSites, ROLE_NAMES } from '../../domain/users';
import { joinParts } from '../../domain/text';
import type { Appearance } from '../../redux/deviceSlice';
import { useAppSelector } from '../../redux/hooks';
import { saveAppearance } from '../../services/appearanceStorage';
import { useBootstrap, useRuntime } from '../../services/contexts';
import { SignOutRow } from './components/SignOutRow';
import { SyncCard } from './components/SyncCard';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AccountScreen(): ReactNode {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { user, company, sites } = useBootstrap();
  const appearance = useAppSelector((state) => state.device.appearance);
  return (
    <Screen header={<TabHeader title="Account" subtitle={company.name} />}>
      <ScreenScrollView>
        <Card>
          <Row>
            <Avatar name={user.displayName} size={60} />
            <Column isFlexible>
              <AppText variant="heading">{user.displayName}</AppText>
              <AppText variant="detail" tone="secondary">
                {joinParts(ROLE_NAMES[user.role], describeSites(user, sites))}
              </AppText>
            </Column>
          </Row>
        </Card>
        <SyncCard />
        <Card>
          <AppText variant="bodyStrong">Appearance</AppText>
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={(value) => saveAppearance(runtime, value)}
          />
        </Card>
        <Card isList>
          {user.role === 'admin' && (
            <>
              <ListRow
                leading={<IconWell icon={Sms} size={36} />}
                title="Emails"
                onPress={() => navigation.navigate('EmailSettings')}
              />
              <Divider />
            </>
          )}
          <ListRow
            leading={<IconWell icon={Lock} size={36} />}
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <Divider />
          <SignOutRow />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
