import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { memo, useCallback, useContext } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { Badge, Icon, type IconName, Text } from '../components';
import { formatBadgedName } from '../components/Badge';
import { useCartLineCount } from '../features/cart/cartHooks';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import type { TabParameters } from './routes';

type TabName = keyof TabParameters;

const TAB_ICONS: Record<TabName, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home-variant', inactive: 'home-variant-outline' },
  Catalog: { active: 'view-grid', inactive: 'view-grid-outline' },
  Cart: { active: 'cart', inactive: 'cart-outline' },
  Orders: { active: 'clipboard-text', inactive: 'clipboard-text-outline' },
  Shipments: { active: 'truck', inactive: 'truck-outline' },
};

// Five labels share the width. On iOS, a long press shows a larger one.
const MAXIMUM_LABEL_SCALE = 1.15;

// iOS ignores the tab roles. With the tab bar trait, VoiceOver says "Cart, tab, 3 of 5".
const TAB_BAR_ROLE =
  Platform.OS === 'ios'
    ? ({ accessibilityRole: 'tabbar' } as const)
    : ({ role: 'tablist' } as const);

interface TabButtonProps {
  routeKey: string;
  name: TabName;
  isActive: boolean;
  productCount: number;
  onSelect(routeKey: string, name: TabName): void;
}

/** Memoized, because the navigator renders the bar several times for each change of tab. */
const TabButton = memo(({ routeKey, name, isActive, productCount, onSelect }: TabButtonProps) => {
  const color = isActive ? 'primary' : 'secondaryText';
  // Reversed, so that the label precedes the badge in reading order, as in the accessible name.
  const layoutClass = useIsShortWindow()
    ? 'max-w-40 flex-row-reverse justify-center gap-1.5'
    : 'max-w-32 flex-col-reverse gap-0.5 pb-1.5 pt-2';
  return (
    <Pressable
      role="tab"
      aria-label={formatBadgedName(name, productCount, 'to order')}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={() => onSelect(routeKey, name)}
      className={`min-h-12 flex-1 items-center active:opacity-70 ${layoutClass}`}
    >
      <Text
        variant="chip"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}
      >
        {name}
      </Text>
      <View
        className={`h-8 w-14 items-center justify-center rounded-2xl ${isActive ? 'bg-primary-tint' : 'bg-card'}`}
      >
        <Icon name={TAB_ICONS[name][isActive ? 'active' : 'inactive']} size={24} color={color} />
        <View className="absolute -top-1 left-8 w-12 items-start">
          <Badge count={productCount} tone="primary" />
        </View>
      </View>
    </Pressable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const cartLineCount = useCartLineCount();

  const selectTab = useCallback(
    (routeKey: string, name: TabName) => {
      // Lists listen for tabPress to scroll to their top.
      navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
      navigation.navigate(name);
    },
    [navigation],
  );

  return (
    <View
      {...TAB_BAR_ROLE}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      className="flex-row justify-center border-t border-card-border bg-card"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          routeKey={route.key}
          name={route.name as TabName}
          isActive={index === state.index}
          productCount={route.name === 'Cart' ? cartLineCount : 0}
          onSelect={selectTab}
        />
      ))}
    </View>
  );
}
