import { ActivityIndicator, View } from 'react-native';
import { Icon, IconButton, Text } from '../../components';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTheme } from '../../theme/useTheme';

export function SiteStatus() {
  const { colors } = useTheme();
  const site = useCurrentSite();
  const status = useSyncStatus();
  const { syncNow, isSyncing } = useSyncNow();
  return (
    <View className="flex-row items-center gap-3 pb-1">
      <View className="flex-1 gap-1">
        <Text role="heading" variant="title" numberOfLines={2}>
          {site.name}
        </Text>
        <View className="flex-row gap-1.5">
          <Icon name={status.icon} size={18} color={status.tone} />
          <Text variant="captionStrong" color={status.tone} className="flex-1">
            {status.label}
          </Text>
        </View>
      </View>
      {isSyncing ? (
        <View className="h-12 w-12 items-center justify-center rounded-xl bg-primary-tint">
          <ActivityIndicator aria-label="Syncing" color={colors.primary} />
        </View>
      ) : (
        <IconButton icon="sync" label="Sync now" variant="tinted" onPress={syncNow} />
      )}
    </View>
  );
}
