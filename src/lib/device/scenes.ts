import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

/** How navigators hold the screens that are out of sight. */
export interface Scenes {
  layout?(scene: { children: ReactElement }): ReactElement;
  stackOptions?: NativeStackNavigationOptions;
  pagerStyle?: ViewStyle;
}

/** The native navigators need no help. */
export const scenes: Scenes = {};
