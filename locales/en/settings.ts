export const settings = {
  changePhoto: 'Change photo',
  photoSaved: 'Your photo was changed.',
  saveNickname: 'Save nickname',
  nicknameSaved: 'Your nickname was saved.',
  language: 'Language',
  admin: 'Admin',
  guest: 'Sign in to choose a nickname and a photo.',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    confirm: 'Yes, sign out',
    message:
      'Your data is removed from this phone, with any unfinished test. You keep your account.',
  },
};
