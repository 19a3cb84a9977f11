import { Pressable, View } from 'react-native';
import { useCurrentSite } from '../features/sites/useCurrentSite';
import { Icon } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface SiteChipProps {
  /** Adds the site's name to its code. */
  hasName: boolean;
  onPress(): void;
}

export function SiteChip({ hasName, onPress }: SiteChipProps) {
  const site = useCurrentSite();
  const fullName = `${site.code} · ${site.name}`;
  return (
    <Pressable
      role="button"
      aria-label={`Change site, ${fullName}`}
      onPress={onPress}
      className={`min-h-12 justify-center active:opacity-70 ${hasName ? 'max-w-60' : 'max-w-28'}`}
    >
      <View className="flex-row items-center gap-0.5 rounded-full bg-header-chip py-2 pl-3 pr-2">
        <Text
          variant="captionStrong"
          color="onFill"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="shrink"
        >
          {hasName ? fullName : site.code}
        </Text>
        <Icon name="chevron-down" size={18} color="onFill" />
      </View>
    </Pressable>
  );
}
