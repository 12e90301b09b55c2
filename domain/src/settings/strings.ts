export const settings = {
  title: 'Settings',
  open: 'Account and settings',
  profile: 'Profile',
};
