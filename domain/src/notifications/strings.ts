export const notifications = {
  allow: 'Allow notifications',
  allowed: 'Notifications are on.',
  denied: "Notifications are off. You can allow them later in your device's settings.",
  unavailable: 'To get notifications in this browser, add Coached to your Home Screen.',
};
