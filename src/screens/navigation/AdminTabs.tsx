import {
  createMaterialTopTabNavigator,
  type MaterialTopTabBarProps,
} from '@react-navigation/material-top-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { GenerateBillScreen } from '../billing/GenerateBillScreen';
import { PaymentsScreen } from '../billing/PaymentsScreen';
import { HomeScreen } from '../home/HomeScreen';
import { MoreScreen } from '../home/MoreScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createMaterialTopTabNavigator<TabRoutes>();

// In a browser, focusing a field would otherwise scroll the pager sideways.
const pagerStyle = Platform.select({ web: { overflow: 'clip' } as unknown as ViewStyle });

function renderTabBar(props: MaterialTopTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

/** In a browser, the Tab key would otherwise reach the controls of tabs that are out of sight. */
function Scene({ children }: { children: ReactElement }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View style={styles.scene} {...Platform.select({ web: { inert: !isFocused } })}>
      {children}
    </View>
  );
}

function renderScene({ children }: { children: ReactElement }): ReactElement {
  return <Scene>{children}</Scene>;
}

export function AdminTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBarPosition="bottom"
      tabBar={renderTabBar}
      screenLayout={renderScene}
      style={pagerStyle}
      screenOptions={{ lazy: true, swipeEnabled: false, animationEnabled: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="GenerateBill" component={GenerateBillScreen} />
      <Tabs.Screen name="Payments" component={PaymentsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
