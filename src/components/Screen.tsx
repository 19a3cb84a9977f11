import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { selectIsOffline } from '../features/connectivity/connectivitySlice';
import { useAppSelector } from '../hooks/useAppSelector';
import { useSideInsets } from '../hooks/useSideInsets';
import { Header, type HeaderProps } from './Header';
import { Icon } from './Icon';
import { Text } from './Text';

interface ScreenProps extends PropsWithChildren, HeaderProps {
  /** False on a screen that reports the connection itself. */
  hasOfflineStrip?: boolean;
}

function OfflineStrip() {
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) {
    return null;
  }
  return (
    <View className="flex-row items-center justify-center gap-1.5 bg-warning-tint px-4 py-1.5">
      <Icon isInline name="cloud-off-outline" size={16} color="warning" />
      <Text variant="chip" color="warning" className="shrink">
        Working offline
      </Text>
    </View>
  );
}

export function Screen({ title, actions, hasOfflineStrip = true, children }: ScreenProps) {
  const sideInsets = useSideInsets();
  return (
    <View className="flex-1 bg-background">
      <Header title={title} actions={actions} />
      {hasOfflineStrip && <OfflineStrip />}
      <View className="flex-1" style={sideInsets}>
        {children}
      </View>
    </View>
  );
}
