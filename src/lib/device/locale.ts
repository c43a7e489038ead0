export function deviceLocale(): { language: string; timeZone: string } {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return { language: locale.slice(0, 2), timeZone };
}
