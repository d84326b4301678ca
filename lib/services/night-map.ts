/** A view-only map in night mode, which fills its parent and marks one position. */
export interface NightMapProps {
  lat: number;
  lon: number;
}
