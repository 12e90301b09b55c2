export const chat = {
  title: 'Chat',
  noCoach: 'Link a coach with an invite code.',
};
