import { StyleSheet, View } from 'react-native';
import type { Scanner } from '../../hooks/scanning/useScanner';
import { Icon } from '../Icon';
import { CAMERA_COLORS, SCAN_APPEARANCES } from './scanAppearance';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-2xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-2xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-2xl border-b-4 border-r-4',
];

/** The aiming frame. It fills its parent, and takes the colour and icon of each result. */
export function ScanFrame({ status }: { status: Scanner['frameStatus'] }) {
  const appearance = status === 'ready' ? undefined : SCAN_APPEARANCES[status];
  const borderColor = CAMERA_COLORS[appearance?.tone ?? 'onFill'];
  return (
    <View aria-hidden testID={`scan-frame-${status}`} style={styles.frame}>
      {CORNER_CLASSES.map(cornerClass => (
        <View
          key={cornerClass}
          className={`absolute h-8 max-h-[35%] w-8 ${cornerClass}`}
          style={{ borderColor }}
        />
      ))}
      {appearance && (
        <View className="h-12 w-12 items-center justify-center rounded-full bg-card">
          <Icon name={appearance.icon} size={28} color={appearance.tone} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
