import { type PropsWithChildren, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from './Card';

const APPEARANCE_DELAY_MS = 150;
const PULSE_DURATION_MS = 900;
const LIST_ROW_COUNT = 7;

export function Skeleton({ className }: { className: string }) {
  return <View className={`rounded-lg bg-neutral-tint ${className}`} />;
}

function Pulse({ children }: PropsWithChildren) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View className="w-full max-w-content gap-3 self-center p-4">{children}</View>
    </Animated.View>
  );
}

/** Starts blank: saved data arrives within a few frames, and a skeleton would only delay it. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="shrink grow overflow-hidden"
    >
      {isShown && <Pulse>{children}</Pulse>}
    </View>
  );
}

export function RowSkeleton() {
  return (
    <Card className="flex-row items-center gap-3">
      <Skeleton className="h-11 w-11" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-4/5" />
        <Skeleton className="h-3 w-1/2" />
      </View>
      <Skeleton className="h-5 w-14" />
    </Card>
  );
}

export function ListSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: LIST_ROW_COUNT }, (_, index) => (
        <RowSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

export function DetailSkeleton() {
  return (
    <SkeletonGroup>
      <Card className="gap-3">
        <Skeleton className="h-3 w-1/4" />
        <Skeleton className="h-6 w-3/4" />
        <Skeleton className="h-4 w-1/2" />
      </Card>
      <Skeleton className="mt-2 h-4 w-1/3" />
      <RowSkeleton />
      <RowSkeleton />
      <RowSkeleton />
    </SkeletonGroup>
  );
}
