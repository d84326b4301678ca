import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useContentColor, type ContentColor } from '@/lib/theme/content-color';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <MaterialCommunityIcons name={name} size={size} color={useContentColor(color)} aria-hidden />;
}
