import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

/** The drawing in assets/mark.svg. It needs the primary fill behind it. */
export function StowlineMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Path
        d="M74 18H36a15 15 0 0 0 0 30h24a15 15 0 0 1 0 30H22"
        fill="none"
        stroke={colors.onFill}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Rect x={63} y={26.5} width={13} height={13} rx={3.5} fill={colors.markAccent} />
      <Rect x={20} y={56.5} width={13} height={13} rx={3.5} fill={colors.markAccent} />
    </Svg>
  );
}
