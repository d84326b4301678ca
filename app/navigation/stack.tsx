import { createStackNavigator, type StackNavigationOptions, TransitionPresets } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import type { RootStackParamList, ScreenProps } from './routes';

export const Stack = createStackNavigator<RootStackParamList>();

/** What one feature adds to the signed-in app. */
export interface Feature {
  screens: ReactElement[];
  /** Mounted while a member is signed in, inside the navigation container and outside every screen. */
  effects?: ComponentType[];
}

/** A modal covers the whole screen, so that safe areas and keyboard avoidance work as on any other screen. */
const MODAL_OPTIONS: StackNavigationOptions = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  presentation: 'card',
  gestureEnabled: false,
};

/** Different params open another instance of the screen, so that a link never changes the one that is being used. */
export function defineScreen<Name extends keyof RootStackParamList>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  options: StackNavigationOptions = {},
): ReactElement {
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      getId={({ params }) => JSON.stringify(params)}
      options={options.presentation === 'modal' ? { ...options, ...MODAL_OPTIONS } : options}
    />
  );
}
