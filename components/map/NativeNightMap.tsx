import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { NightMapProps } from '@/lib/services/night-map';
import { PositionMarker } from './PositionMarker';

/** About 300 m of latitude: a site with its access roads. */
const SPAN_DEGREES = 0.003;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Android's `liteMode` is not used, because it ignores `userInterfaceStyle`. */
export function NativeNightMap({ lat, lon }: NightMapProps) {
  const coordinate = { latitude: lat, longitude: lon };
  return (
    <MapView
      userInterfaceStyle="dark"
      region={{ ...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      <Marker coordinate={coordinate} anchor={CENTER_ANCHOR}>
        <PositionMarker />
      </Marker>
    </MapView>
  );
}
