import { useLayoutEffect } from 'react';
import { languageFor, setLocale, type Language } from '../lib/i18n';
import { useDevice, useDeviceState } from './DeviceProvider';

export function useLanguage(): { language: Language; choose(language: Language): void } {
  const device = useDevice();
  return {
    language: languageFor(useDeviceState(state => state.language)),
    choose: language => device.remember({ language }),
  };
}

/** Applies the chosen language, with the number grouping of the company's country. */
export function useLocale(country: string | null): void {
  const { language } = useLanguage();
  useLayoutEffect(() => setLocale(language, country), [language, country]);
}
