import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ChangePasswordScreen } from '../pages/account/ChangePasswordScreen';
import { EditReportScreen } from '../pages/capture/EditReportScreen';
import { NewReportScreen } from '../pages/capture/NewReportScreen';
import { EmailsScreen } from '../pages/emails/EmailsScreen';
import { ModuleEditorStack } from '../pages/manage/moduleEditor/ModuleEditorStack';
import { UserDetailScreen } from '../pages/manage/users/UserDetailScreen';
import { ReportDetailScreen } from '../pages/reportDetail/ReportDetailScreen';
import { ScanSearchScreen } from '../pages/reportList/ScanSearchScreen';
import { ScanLabelScreen } from '../pages/scanLabel/ScanLabelScreen';
import { ForgotPasswordScreen } from '../pages/signIn/ForgotPasswordScreen';
import { SignInScreen } from '../pages/signIn/SignInScreen';
import { useBootstrap } from '../services/contexts';
import type { StackParamList } from './paramLists';
import { RoleTabs } from './RoleTabs';

const Stack = createNativeStackNavigator<StackParamList>();

export function SignedOutStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </Stack.Navigator>
  );
}

/** Every role has every screen, so that a change of role does not close a form that is being filled. */
export function SignedInStack(): ReactNode {
  const { user, modules, sites } = useBootstrap();
  const needsSetup = user.role === 'admin' && (modules.length === 0 || sites.length === 0);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="Tabs"
        component={RoleTabs}
        initialParams={needsSetup ? { screen: 'Manage' } : undefined}
      />
      <Stack.Screen name="ScanLabel" component={ScanLabelScreen} />
      <Stack.Screen name="ScanSearch" component={ScanSearchScreen} />
      <Stack.Screen name="NewReport" component={NewReportScreen} />
      <Stack.Screen name="EditReport" component={EditReportScreen} />
      <Stack.Screen
        name="ReportDetail"
        component={ReportDetailScreen}
        getId={({ params }) => params.reportId}
      />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="EmailSettings" component={EmailsScreen} />
      <Stack.Screen name="ModuleEditor" component={ModuleEditorStack} />
      <Stack.Screen name="UserDetail" component={UserDetailScreen} />
    </Stack.Navigator>
  );
}
