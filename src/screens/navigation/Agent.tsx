import type { ReactElement } from 'react';
import { AgentHomeScreen } from '../round/AgentHomeScreen';
import { AgentMenuScreen } from '../round/AgentMenuScreen';
import { Navigator } from './Navigator';
import type { Screens } from './routes';
import { staffScreens } from './staffScreens';

const screens: Screens = {
  AgentHome: AgentHomeScreen,
  AgentMenu: AgentMenuScreen,
  ...staffScreens,
};

export default function Agent(): ReactElement {
  return <Navigator opensBookmark screens={screens} />;
}
