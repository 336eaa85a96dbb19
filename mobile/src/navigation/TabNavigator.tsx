import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/ui/Icon';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SocialScreen } from '../screens/social/SocialScreen';
import { WishlistScreen } from '../screens/wishlist/WishlistScreen';
import { colors } from '../theme/tokens';
import { fonts } from '../theme/typography';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home-variant', inactive: 'home-variant-outline' },
  Search: { active: 'magnify', inactive: 'magnify' },
  Wishlist: { active: 'heart', inactive: 'heart-outline' },
  Social: { active: 'account-group', inactive: 'account-group-outline' },
  Profile: { active: 'account-circle', inactive: 'account-circle-outline' },
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'active' : 'inactive']}
            size={26}
            color={focused ? 'primary' : 'textMuted'}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Wishlist" component={WishlistScreen} />
      <Tab.Screen name="Social" component={SocialScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 18 },
});
