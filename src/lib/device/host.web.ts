import type { Host } from './host';

export const host: Host = {
  fixedAddress: window.location.origin,
  allowsPlainHttp: true,
  opensOffline: window.isSecureContext,
  pagePath: window.location.pathname,
  declareLanguage: locale => {
    document.documentElement.lang = locale;
  },
  askToKeepStorage: () => {
    if (window.isSecureContext) {
      navigator.storage.persist();
    }
  },
};
