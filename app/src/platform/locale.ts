import type { UnitSystem } from '@coached/domain/units/units';
import { getCalendars, getLocales } from 'expo-localization';

export function deviceTimezone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function deviceUnits(): UnitSystem {
  const [{ measurementSystem, regionCode }] = getLocales();
  // A browser does not say, and many far from America are set to its English.
  const isAmerican = measurementSystem
    ? measurementSystem === 'us'
    : regionCode === 'US' && deviceTimezone().startsWith('America/');
  return isAmerican ? 'imperial' : 'metric';
}
