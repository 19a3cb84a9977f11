import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import { Text } from '../../components';
import { StowlineMark } from '../../components/StowlineMark';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../theme/useTheme';

const WINDOW_HEIGHT_FRACTION = 0.36;
const SHELF = { width: 264, height: 64, boardHeight: 4 };
const BOXES = [
  { x: 6, width: 40, height: 34 },
  { x: 50, width: 26, height: 22 },
  { x: 104, width: 48, height: 42 },
  { x: 156, width: 30, height: 28 },
  { x: 212, width: 36, height: 20 },
];

/** Stocked shelves, repeated behind the name. */
function ShelfPattern() {
  const { colors } = useTheme();
  const boardY = SHELF.height - SHELF.boardHeight;
  return (
    <View aria-hidden className="absolute inset-0 opacity-40">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id="shelf"
            patternUnits="userSpaceOnUse"
            width={SHELF.width}
            height={SHELF.height}
          >
            <Rect
              y={boardY}
              width={SHELF.width}
              height={SHELF.boardHeight}
              fill={colors.headerChip}
            />
            {BOXES.map(box => (
              <Rect
                key={box.x}
                {...box}
                y={boardY - box.height - 2}
                rx={5}
                fill={colors.headerChip}
              />
            ))}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#shelf)" />
      </Svg>
    </View>
  );
}

function BrandName() {
  // At large text, the full name would push the form out of view.
  const isCompact = useIsLargeText();
  return (
    <View
      className={`items-center justify-center gap-1 px-6 ${isCompact ? 'flex-row flex-wrap' : ''}`}
    >
      <StowlineMark size={isCompact ? 48 : 72} />
      <Text role="heading" variant="display" color="onFill">
        Stowline
      </Text>
      {!isCompact && (
        <Text color="onFill" className="text-center">
          Restock, order and receive parts
        </Text>
      )}
    </View>
  );
}

/** Stands above the form, whose card overlaps its lower edge. */
export function BrandHeader() {
  const { height } = useWindowDimensions();
  const minHeight = useIsLargeText() ? 0 : height * WINDOW_HEIGHT_FRACTION;
  return (
    <View className="justify-center bg-primary-fill pb-16 pt-4" style={{ minHeight }}>
      <ShelfPattern />
      <BrandName />
    </View>
  );
}

/** Stands beside the form on a phone in landscape. */
export function BrandPane() {
  const { left } = useSafeAreaInsets();
  return (
    <View className="w-2/5 justify-center bg-primary-fill" style={{ paddingLeft: left }}>
      <ShelfPattern />
      <BrandName />
    </View>
  );
}
