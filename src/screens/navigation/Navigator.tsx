import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { host } from '../../lib/device/host';
import { scenes } from '../../lib/device/scenes';
import { dismissQuestion } from '../../lib/questions';
import { offerReceipt } from '../../lib/receiptOffer';
import { colors } from '../../lib/theme';
import { hideToast } from '../../lib/toast';
import { Stack, type Routes } from './routes';

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

// The browser's Back button steps through the screens. No address holds data or opens a screen.
const browserHistory: LinkingOptions<Routes> = {
  enabled: host.pagePath !== null,
  prefixes: [],
  getPathFromState: ({ routes }) => `${host.pagePath}?${routes[routes.length - 1]?.name}`,
  getStateFromPath: () => undefined,
};

/** Nothing that one user had open may show to the next. */
function closeOverlays(): void {
  dismissQuestion();
  hideToast();
  offerReceipt(null);
}

export function Navigator({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => closeOverlays, []);
  return (
    <NavigationContainer
      theme={theme}
      onStateChange={dismissQuestion}
      linking={browserHistory}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={scenes.layout}
        screenOptions={{ headerShown: false, ...scenes.stackOptions }}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
