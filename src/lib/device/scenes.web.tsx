import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import type { Scenes } from './scenes';

const SHOWN: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };
const HIDDEN: CSSProperties = { ...SHOWN, visibility: 'hidden' };

function Scene({ children }: { children: ReactElement }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <div inert={!isFocused} style={isFocused ? SHOWN : HIDDEN}>
      {children}
    </div>
  );
}

export const scenes: Scenes = {
  layout: ({ children }) => <Scene>{children}</Scene>,
  // Otherwise the screens behind lose their layout, and a list of zero-height rows mounts them all.
  stackOptions: { presentation: 'transparentModal' },
  // Focusing a field would otherwise scroll the pager sideways.
  pagerStyle: { overflow: 'clip' } as unknown as ViewStyle,
};
