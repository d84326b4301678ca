import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useAppTheme } from '@/lib/theme/theme';

/** The mark of assets/images/icon.svg: a rising sun that is also a bell. */
export function Logo({ size = 72 }: { size?: number }) {
  const { colors, tones } = useAppTheme();
  const [startColor, endColor] = tones.critical.gradient;
  return (
    <Svg width={size} height={size} viewBox="0 0 1024 1024" role="img" aria-label="Rousewell">
      <Defs>
        <LinearGradient id="logo-background" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={startColor} />
          <Stop offset="1" stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Rect width={1024} height={1024} rx={232} fill="url(#logo-background)" />
      <G fill={colors.onFill}>
        <Path d="M312 640v-56a200 200 0 0 1 400 0v56z" />
        <Rect x={220} y={624} width={584} height={68} rx={34} />
        <Circle cx={512} cy={778} r={54} />
      </G>
      <Path
        d="M512 304v-96M692 370l62-74M332 370l-62-74"
        stroke={colors.onFill}
        strokeWidth={60}
        strokeLinecap="round"
      />
    </Svg>
  );
}
