import type { Installation } from './installation';

// Only Apple's browsers have `standalone`.
const steps = 'standalone' in navigator ? 'iphone' : 'android';

export const installation: Installation = {
  steps: window.matchMedia('(display-mode: standalone)').matches ? null : steps,
  // The worker becomes active only once it has stored every file of the app.
  kept: () => (window.isSecureContext ? navigator.serviceWorker.ready : new Promise(() => {})),
};
