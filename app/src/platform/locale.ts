import type { UnitSystem } from '@coached/domain/units/units';
import { getCalendars, getLocales } from 'expo-localization';

export function deviceTimezone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function deviceUnits(): UnitSystem {
  return getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric';
}
