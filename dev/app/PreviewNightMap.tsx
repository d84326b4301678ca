import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { PositionMarker } from '@/components/map/PositionMarker';

const COLORS = { land: '#141d31', water: '#0e3350', building: '#1b263d', road: '#2f4262' };
const BUILDINGS = [
  { x: 16, y: 16, width: 80, height: 38 },
  { x: 122, y: 12, width: 70, height: 34 },
  { x: 20, y: 86, width: 66, height: 32 },
  { x: 228, y: 76, width: 90, height: 42 },
];

/** A drawing of no real place, for browsers and tests, where react-native-maps does not run. */
export function PreviewNightMap() {
  return (
    <View testID="night-map" style={styles.map}>
      <Svg viewBox="0 0 358 132" preserveAspectRatio="xMidYMid slice" width="100%" height="100%" style={styles.drawing}>
        <Ellipse cx={340} cy={-6} rx={68} ry={34} fill={COLORS.water} />
        {BUILDINGS.map((building) => (
          <Rect key={building.x} {...building} rx={3} fill={COLORS.building} />
        ))}
        <Path d="M0 69 358 55M105 0l7 132M206 0l9 132" stroke={COLORS.road} strokeWidth={6} />
      </Svg>
      <PositionMarker />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.land },
  drawing: { position: 'absolute' },
});
