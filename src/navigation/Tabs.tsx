import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CartScreen } from '../screens/cart/CartScreen';
import { CatalogScreen } from '../screens/catalog/CatalogScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { ShipmentsScreen } from '../screens/shipments/ShipmentsScreen';
import { usePendingTarget } from './links/usePendingTarget';
import type { TabParameters } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParameters>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function Tabs() {
  usePendingTarget();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Catalog" component={CatalogScreen} />
      <Tab.Screen name="Cart" component={CartScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Shipments" component={ShipmentsScreen} />
    </Tab.Navigator>
  );
}
