import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ProductDetailScreen } from '../screens/catalog/ProductDetailScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SiteSelectorScreen } from '../screens/sites/SiteSelectorScreen';
import type { RootStackParameters } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParameters>();

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="SiteSelector" component={SiteSelectorScreen} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
