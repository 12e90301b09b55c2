export const coaching = {
  yourCoach: 'Your coach',
  invite: {
    title: 'Invite a client',
    pitch: 'One code for each client',
    rules: 'Send it as a link or let them scan it. It works once, for {{days}} days.',
    create: 'Create an invite',
    another: 'Create another invite',
    qr: 'QR code of the invite link',
    copyLink: 'Copy link',
    copyCode: 'Copy code',
    recent: 'Recent invites',
    used: 'Used',
    expires: 'Open until {{date}}',
    label: 'Invite code',
    optionalLabel: 'Invite code (optional)',
    form: 'A code from your coach has {{length}} letters and digits.',
    bad: "This code doesn't work. It may be mistyped, used or expired; ask your coach for a new one.",
    own: "This is your own invite. Send it to the person you'll coach.",
    shares:
      '{{name}} will be your coach, and will see your plan, workouts, habits, meals, measurements and photos. You can end this at any time.',
    notLinked: "You're in, but the invite code didn't work. You can enter one later in Chat.",
  },
  join: { title: 'Link a coach', enterCode: 'Enter an invite code', accept: 'Link coach' },
  link: {
    exists: 'You already have a coach. End that link in Settings first.',
    end: 'End coaching',
    endTitle: 'End coaching with {{name}}?',
    endForClient:
      '{{name}} will lose access to your data at once. You keep your history and your current plan.',
    endForCoach:
      "You will lose access to {{name}}'s data at once. They keep their history and their current plan.",
  },
};
