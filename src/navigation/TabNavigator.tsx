import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {MapScreen} from '../components/Map/MapScreen';
import {PlanSync} from '../components/Pro/PlanSync';
import {ProfileScreen} from '../components/Profile/ProfileScreen';
import {SheetHost} from '../components/shared';
import {SocialScreen} from '../components/Social/SocialScreen';
import {SyncBannerLayout} from '../components/Sync/SyncBanner';
import {VisitedScreen} from '../components/Visited/VisitedScreen';
import {WishlistScreen} from '../components/Wishlist/WishlistScreen';
import {stackScreens} from './screens';
import {renderScreens, Stack, STACK_OPTIONS} from './stack';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderStack(firstScreen: object) {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {renderScreens({...firstScreen, ...stackScreens})}
    </Stack.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <SheetHost>
      <PlanSync />
      <SyncBannerLayout>
        <Tabs.Navigator
          tabBar={renderTabBar}
          screenOptions={{headerShown: false}}>
          <Tabs.Screen name="WishlistTab">
            {() => renderStack({Wishlist: WishlistScreen})}
          </Tabs.Screen>
          <Tabs.Screen name="VisitedTab">
            {() => renderStack({Visited: VisitedScreen})}
          </Tabs.Screen>
          <Tabs.Screen name="MapTab">
            {() => renderStack({Map: MapScreen})}
          </Tabs.Screen>
          <Tabs.Screen name="SocialTab">
            {() => renderStack({Social: SocialScreen})}
          </Tabs.Screen>
          <Tabs.Screen name="ProfileTab">
            {() => renderStack({Profile: ProfileScreen})}
          </Tabs.Screen>
        </Tabs.Navigator>
      </SyncBannerLayout>
    </SheetHost>
  );
}
