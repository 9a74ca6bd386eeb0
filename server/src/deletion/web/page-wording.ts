const en = {
  languageName: 'English',
  title: 'Delete your account',
  lead: 'This can’t be undone. Here is exactly what happens.',
  erasedNow: 'Erased right now',
  personalData:
    'Your email, nickname and photo, your scent code, your collection and your follows.',
  erasedLater: 'Erased after {{days}} days',
  posts: 'Your reviews and comments, and what our recommendations learned from you.',
  untilThen: 'Until then your posts show “Deleted user”.',
  email: 'The email of your account',
  sendCode: 'Send me a code',
  exportHint:
    'Want a copy of your data first? In the app, open Settings, then Delete account, and download it there.',

  codeTitle: 'Check your email',
  codeLead: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
  code: 'Six-digit code',
  erasePostsNow: 'Erase my posts now too',
  confirm: 'Delete my account',
  resend: 'Send a new code',
  otherEmail: 'Use another email',

  doneTitle: 'Your request is confirmed',
  doneLead: 'If {{email}} had a Scentiform account, it is being deleted for good.',
  doneHeading: 'Your receipt',
  doneReceipt:
    'In that case, one last email brings you a link to check on the deletion. You have nothing more to do.',

  pendingTitle: 'Deletion is under way',
  pendingLead: 'Your request is recorded for good, and will finish by itself.',
  erasedTitle: 'Your account is deleted',
  erasedLead: 'Nobody can sign in to it or see its profile. The rest goes by itself.',
  purgedTitle: 'Everything is erased',
  purgedLead: 'The deletion of your account is complete.',
  erasing: 'Being erased',
  erased: 'Erased',
  erasedBy: 'Erased by {{date}}',
  receiptNote:
    'This receipt holds nothing about you. Keep its link to check again. Our backups expire within 30 days of your request.',

  unknownTitle: 'We can’t find this page',
  unknownLead:
    'If you are looking for a receipt, check that you copied its whole link. If you did, no deletion was recorded with it.',
  failedTitle: 'That didn’t work',
  wrongCode: 'This code is wrong, expired or already used.',
  tooMany: 'Too many tries. Try again in {{minutes}} min.',
  mailDown: 'We can’t send email right now. Try again shortly.',
  unavailable: 'Something went wrong on our side. Try again shortly.',
  notDeleted: 'We couldn’t confirm your request. Ask for a new code and try again shortly.',
};

export type PageText = keyof typeof en;

const fr: Record<PageText, string> = {
  languageName: 'Français',
  title: 'Supprimer votre compte',
  lead: 'Cette action est définitive. Voici exactement ce qui se passe.',
  erasedNow: 'Effacés tout de suite',
  personalData:
    'Votre e-mail, votre pseudo et votre photo, votre code olfactif, votre collection et vos abonnements.',
  erasedLater: 'Effacés après {{days}} jours',
  posts: 'Vos avis et commentaires, et ce que nos recommandations ont appris de vous.',
  untilThen: 'D’ici là, vos publications portent la mention «\u00A0Utilisateur supprimé\u00A0».',
  email: 'L’e-mail de votre compte',
  sendCode: 'Recevoir un code',
  exportHint:
    'Vous voulez d’abord une copie de vos données\u00A0? Dans l’application, ouvrez Réglages, puis Supprimer le compte, et téléchargez-la.',

  codeTitle: 'Saisissez votre code',
  codeLead: 'Nous avons envoyé un code à {{email}}. Il est valable {{minutes}} minutes.',
  code: 'Code à six chiffres',
  erasePostsNow: 'Effacer aussi mes publications maintenant',
  confirm: 'Supprimer mon compte',
  resend: 'Envoyer un nouveau code',
  otherEmail: 'Utiliser un autre e-mail',

  doneTitle: 'Votre demande est confirmée',
  doneLead:
    'Si un compte Scentiform était lié à {{email}}, sa suppression définitive est en cours.',
  doneHeading: 'Votre reçu',
  doneReceipt:
    'Dans ce cas, un dernier e-mail vous apporte un lien pour suivre la suppression. Vous n’avez plus rien à faire.',

  pendingTitle: 'La suppression est en cours',
  pendingLead: 'Votre demande est bien enregistrée et aboutira d’elle-même.',
  erasedTitle: 'Votre compte est supprimé',
  erasedLead: 'Personne ne peut s’y connecter ni voir son profil. Le reste s’effacera tout seul.',
  purgedTitle: 'Tout est effacé',
  purgedLead: 'La suppression de votre compte est terminée.',
  erasing: 'En cours d’effacement',
  erased: 'Effacés',
  erasedBy: 'Effacés d’ici le {{date}}',
  receiptNote:
    'Ce reçu ne contient rien sur vous. Gardez son lien pour le consulter à nouveau. Nos sauvegardes expirent dans les 30 jours qui suivent votre demande.',

  unknownTitle: 'Cette page est introuvable',
  unknownLead:
    'Si vous cherchez un reçu, vérifiez que vous avez copié son lien en entier. Si c’est le cas, aucune suppression n’y correspond.',
  failedTitle: 'Cela n’a pas fonctionné',
  wrongCode: 'Ce code est incorrect, expiré ou déjà utilisé.',
  tooMany: 'Trop de tentatives. Réessayez dans {{minutes}}\u00A0min.',
  mailDown: 'Nous ne pouvons pas envoyer d’e-mail pour le moment. Réessayez bientôt.',
  unavailable: 'Un problème est survenu de notre côté. Réessayez bientôt.',
  notDeleted:
    'Nous n’avons pas pu confirmer votre demande. Demandez un nouveau code et réessayez bientôt.',
};

export const PAGE_WORDING = { en, fr };
