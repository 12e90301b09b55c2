import type { UnitSystem } from '@coached/domain/units/units';
import { getCalendars, getLocales } from 'expo-localization';

export function deviceTimezone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Where the device is set up for, as far as units and weeks go. */
export function deviceCustoms(): { units: UnitSystem; firstWeekday: number } {
  const [{ measurementSystem, regionCode }] = getLocales();
  // A browser does not say, and many far from America are set to its English.
  const isAmerican = measurementSystem
    ? measurementSystem === 'us'
    : regionCode === 'US' && deviceTimezone().startsWith('America/');
  return isAmerican ? { units: 'imperial', firstWeekday: 7 } : { units: 'metric', firstWeekday: 1 };
}
