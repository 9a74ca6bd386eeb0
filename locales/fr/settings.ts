import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  changePhoto: 'Changer de photo',
  photoSaved: 'Votre photo a été modifiée.',
  saveNickname: 'Enregistrer le pseudo',
  nicknameSaved: 'Votre pseudo a été enregistré.',
  language: 'Langue',
  admin: 'Administration',
  guest: 'Connectez-vous pour choisir un pseudo et une photo.',
  signOut: {
    action: 'Se déconnecter',
    confirm: 'Oui, me déconnecter',
    title: 'Se déconnecter\u00A0?',
    message:
      'Vos données seront retirées de ce téléphone, y compris un test inachevé. Votre compte reste intact.',
  },
};
