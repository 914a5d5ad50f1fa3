import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common';
import { formatUnreadCount } from '../i18n';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { HomeScreen } from '../screens/questions/HomeScreen';
import { selectUnreadCount, useAppSelector } from '../store';
import { colors, sizes, typeScale } from '../theme/tokens';
import { BadgedTabLabel } from './BadgedTabLabel';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 64;

const Tab = createBottomTabNavigator<TabParamList>();

function getTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={26} color={focused ? 'primary' : 'muted'} />
    ),
  };
}

export function Tabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const unreadCount = useAppSelector(selectUnreadCount);
  const badgeOptions: BottomTabNavigationOptions | false = unreadCount > 0 && {
    tabBarLabel: ({ children, focused }) => (
      <BadgedTabLabel label={children} badge={formatUnreadCount(unreadCount)} isFocused={focused} />
    ),
    tabBarAccessibilityLabel: t('tabs.notificationsUnread', {
      unread: formatUnreadCount(unreadCount),
    }),
  };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontSize: typeScale.micro.fontSize,
          lineHeight: typeScale.micro.lineHeight,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 4,
          paddingHorizontal: Math.max(insets.left, insets.right, (width - sizes.column) / 2),
        },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={getTabOptions(t('tabs.home'), 'home-outline')}
      />
      <Tab.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{ ...getTabOptions(t('tabs.notifications'), 'bell-outline'), ...badgeOptions }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={getTabOptions(t('tabs.profile'), 'account-outline')}
      />
    </Tab.Navigator>
  );
}
