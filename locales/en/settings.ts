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
    message: 'Your data leaves this phone, with any unfinished test. Your account stays as it is.',
  },
};
