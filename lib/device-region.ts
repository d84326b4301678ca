/** Returns the ISO 3166-1 country of the phone's locale, such as DE for en-DE, or null if the locale names none. */
export function getDeviceRegion(): string | null {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return /-([A-Z]{2})(?:-|$)/.exec(locale)?.[1] ?? null;
}
