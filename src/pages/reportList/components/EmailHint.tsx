import { useNavigation } from '@react-navigation/native';
import CloseCircle from 'iconsax-react-nativejs/dist/cjs/CloseCircle';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { IconWell } from '../../../components/IconWell';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { emailHintDismissed } from '../../../redux/cacheSlice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { useBootstrap } from '../../../services/contexts';
import { SPACING } from '../../../theme/tokens';

/** Shown to a reviewer who has no subscription, until they dismiss it. */
export function EmailHint(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { user, preferences } = useBootstrap();
  const isDismissed = useAppSelector((state) => state.cache.isEmailHintDismissed);
  if (isDismissed || user.role !== 'reviewer' || preferences.subscriptions.length > 0) {
    return null;
  }
  return (
    <Card isList style={styles.card}>
      <Column isFlexible>
        <ListRow
          leading={<IconWell icon={Sms} tone="orange" size={44} />}
          title="Get reports by email"
          subtitle="Choose the modules you follow"
          trailing={null}
          onPress={() => navigation.navigate('Tabs', { screen: 'Emails' })}
        />
      </Column>
      <IconButton
        label="Dismiss the email hint"
        icon={CloseCircle}
        variant="plain"
        onPress={() => dispatch(emailHintDismissed())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.gap,
    paddingLeft: 14,
    paddingRight: 4,
  },
});
