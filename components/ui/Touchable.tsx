import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { useAppTheme } from '@/lib/theme/theme';

interface TouchableProps extends Omit<TouchableRippleProps, 'children' | 'style' | 'onPress' | 'ref'> {
  children: ReactNode;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a ripple on Android and a highlight on iOS, clipped to the control's shape. */
export function Touchable({ children, onPress, role = 'button', ...rippleProps }: TouchableProps) {
  const { pressed } = useAppTheme().colors;
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={pressed}
      underlayColor={pressed}
      onPress={() => onPress()}
      {...rippleProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
