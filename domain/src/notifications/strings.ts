export const notifications = {
  allow: 'Allow notifications',
  allowed: 'Notifications are on.',
  denied:
    "Notifications are off, so reminders show only in the app. You can allow them in your device's settings.",
  unreached: "This device can't be reached by push just now, so reminders show in the app.",
  unavailable: 'This browser has no notifications, so reminders show only in the app.',
  noAlarms: 'Allow alarms too, and reminders will come on time with no connection.',
  allowAlarms: 'Allow',
  unknownService: "This address isn't that of a known push service.",
  settings: {
    title: 'Message notifications',
    hint: 'Quiet hours, previews and mail',
    quiet: 'Quiet hours',
    quietHint: 'Messages and replies wait until they end.',
    from: 'From',
    until: 'Until',
    text: 'Show message text',
    textHint: 'It can then be read on a locked screen, and by the push service.',
    mail: 'Mail me about unread messages',
    mailHint: 'Once, after an hour, if no device of yours has notifications.',
  },
  homeScreen: {
    offer: 'Add Coached to your Home Screen to get reminders.',
    how: 'Show me',
    title: 'Add to Home Screen',
    steps: {
      share: "Tap Share in Safari's toolbar, or under its ••• button.",
      add: 'Choose Add to Home Screen, then Add.',
      open: 'Open Coached from your Home Screen. An invite comes with it.',
    },
  },
};
