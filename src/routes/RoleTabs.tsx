import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Category from 'iconsax-react-nativejs/dist/cjs/Category';
import Chart2 from 'iconsax-react-nativejs/dist/cjs/Chart2';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Home2 from 'iconsax-react-nativejs/dist/cjs/Home2';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import type { ReactNode } from 'react';
import { Icon, type IconComponent } from '../components/Icon';
import { AccountScreen } from '../pages/account/AccountScreen';
import { EmailsScreen } from '../pages/emails/EmailsScreen';
import { HomeScreen } from '../pages/home/HomeScreen';
import { ManageScreen } from '../pages/manage/ManageScreen';
import { MyReportsScreen } from '../pages/myReports/MyReportsScreen';
import { OverviewScreen } from '../pages/overview/OverviewScreen';
import { ReportListScreen } from '../pages/reportList/ReportListScreen';
import { useBootstrap } from '../services/contexts';
import type { TabParamList } from './paramLists';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon icon={icon} color={color} size={size} isBold={focused} />
    ),
  };
}

export function RoleTabs(): ReactNode {
  const { role } = useBootstrap().user;
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {role === 'operator' ? (
        <>
          <Tab.Screen
            name="Home"
            component={HomeScreen}
            options={createTabOptions('Home', Home2)}
          />
          <Tab.Screen
            name="MyReports"
            component={MyReportsScreen}
            options={createTabOptions('My reports', DocumentText)}
          />
        </>
      ) : (
        <>
          <Tab.Screen
            name="Reports"
            component={ReportListScreen}
            options={createTabOptions('Reports', DocumentText)}
          />
          <Tab.Screen
            name="Overview"
            component={OverviewScreen}
            options={createTabOptions('Overview', Chart2)}
          />
        </>
      )}
      {role === 'reviewer' && (
        <Tab.Screen
          name="Emails"
          component={EmailsScreen}
          options={createTabOptions('Emails', Sms)}
        />
      )}
      {role === 'admin' && (
        <Tab.Screen
          name="Manage"
          component={ManageScreen}
          options={createTabOptions('Manage', Category)}
        />
      )}
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions('Account', User)}
      />
    </Tab.Navigator>
  );
}
