import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, Text } from '../components';
import { SiteChip } from '../components/SiteChip';
import { StowlineMark } from '../components/StowlineMark';
import { selectUser } from '../features/session/sessionSlice';
import { useAppSelector } from '../hooks/useAppSelector';

interface DrawerProfileProps {
  isRail: boolean;
  onChangeSite(): void;
}

export function DrawerProfile({ isRail, onChangeSite }: DrawerProfileProps) {
  const insets = useSafeAreaInsets();
  const user = useAppSelector(selectUser);
  return (
    <View className="bg-primary-fill" style={{ paddingTop: insets.top }}>
      {isRail || user === null ? (
        <View className="h-[60px] items-center justify-center">
          <StowlineMark size={36} />
        </View>
      ) : (
        <View className="items-start gap-2 px-5 pb-3 pt-5">
          <Avatar name={user.displayName} size="large" />
          <View className="max-w-full">
            <Text variant="heading" color="onFill" numberOfLines={2}>
              {user.displayName}
            </Text>
            <Text variant="caption" color="onFill" numberOfLines={1}>
              {user.organizationName}
            </Text>
          </View>
          <SiteChip hasName onPress={onChangeSite} />
        </View>
      )}
    </View>
  );
}
