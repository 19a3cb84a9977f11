import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, ListRow, Text } from '../components';
import { SiteChip } from '../components/SiteChip';
import { StowlineMark } from '../components/StowlineMark';
import { COMPACT_FONT_SCALE } from '../components/Text';
import { selectUser } from '../features/session/sessionSlice';
import { useAppSelector } from '../hooks/useAppSelector';

/** The top of the drawer that slides over a phone's screen. */
export const PhoneDrawerProfile = memo(({ onChangeSite }: { onChangeSite(): void }) => {
  const insets = useSafeAreaInsets();
  const user = useAppSelector(selectUser);
  if (user === null) {
    return null;
  }
  return (
    <View className="bg-primary-fill" style={{ paddingTop: insets.top, paddingLeft: insets.left }}>
      <View className="items-start gap-1 px-5 pb-2 pt-4">
        <View className="w-full flex-row items-center gap-3">
          <Avatar name={user.displayName} size="large" />
          <View className="flex-1">
            <Text variant="heading" color="onFill" numberOfLines={2}>
              {user.displayName}
            </Text>
            <Text variant="caption" color="onFill" numberOfLines={2}>
              {user.organizationName}
            </Text>
          </View>
        </View>
        <SiteChip hasName onPress={onChangeSite} />
      </View>
    </View>
  );
});

/** The top of the permanent drawer. Its bar lines up with the header beside it. */
export const TabletDrawerProfile = memo(({ isRail }: { isRail: boolean }) => {
  const insets = useSafeAreaInsets();
  const user = useAppSelector(selectUser);
  return (
    <>
      <View className="bg-primary-fill" style={{ paddingTop: insets.top }}>
        <View
          className={`h-[60px] flex-row items-center gap-2 ${isRail ? 'justify-center' : 'px-5'}`}
        >
          <StowlineMark size={36} />
          {!isRail && (
            <Text variant="heading" color="onFill" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              Stowline
            </Text>
          )}
        </View>
      </View>
      {user && !isRail && (
        <View className="border-b border-r border-card-border">
          <ListRow
            variant="plain"
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={user.organizationName}
          />
        </View>
      )}
    </>
  );
});
