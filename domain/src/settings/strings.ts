export const settings = {
  title: 'Settings',
  open: 'Account and settings',
  profile: 'Profile',
  preferences: 'Preferences',
  firstWeekday: 'First day of the week',
  theme: 'Theme on this device',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  zone: 'Time zone',
  zoneHint: 'It sets your days and reminders, and follows your device when you travel.',
  useZone: 'Switch to {{timezone}}',
};
