import type { deletion as english } from '../en/deletion';

export const deletion: typeof english = {
  title: 'Supprimer le compte',
  intro: 'Cette action est irréversible. Voici exactement ce qui se passe.',
  erasedNow: 'Effacé immédiatement',
  erasedBy: 'Effacé d’ici le {{date}}',
  personal:
    'Votre e-mail, votre pseudo, votre photo, votre code olfactif, {{shelved}} et {{follows}}.',
  postsNow: 'Ainsi que {{reviews}} et {{comments}}.',
  postsLater:
    '{{reviews}} et {{comments}}. D’ici là, ils sont signés «\u00A0$t(common.deletedUser)\u00A0».',
  learned: 'Ce que nos recommandations ont appris de vos goûts.',
  shelved_one: '{{count, number}}\u00A0parfum en collection',
  shelved_other: '{{count, number}}\u00A0parfums en collection',
  follows_one: '{{count, number}}\u00A0abonnement',
  follows_other: '{{count, number}}\u00A0abonnements',
  reviews_one: '{{count, number}}\u00A0avis',
  reviews_other: '{{count, number}}\u00A0avis',
  comments_one: '{{count, number}}\u00A0commentaire',
  comments_other: '{{count, number}}\u00A0commentaires',
  erasePostsNow: 'Effacer aussi mes publications maintenant',
  download: 'Télécharger mes données',
  typeToConfirm: 'Saisissez <word/> pour confirmer',
  submit: 'Supprimer mon compte',
  checking: {
    title: 'Votre compte a-t-il été supprimé\u00A0?',
    message:
      'Vous avez demandé sa suppression, mais la réponse n’est pas parvenue à ce téléphone. Nous vérifions.',
  },
  notDeleted: {
    title: 'Rien n’a été supprimé',
    message: 'Votre demande n’a pas abouti. Vous pouvez réessayer ou garder votre compte.',
    keep: 'Garder mon compte',
  },
  signedOut: {
    title: 'Votre session avait pris fin',
    message:
      'Cette demande n’a donc rien supprimé. Si vous n’avez pas déjà supprimé votre compte ailleurs, reconnectez-vous pour réessayer.',
  },
  receipt: {
    pending: {
      title: 'La suppression est en cours',
      message:
        'Votre demande est définitivement enregistrée et nous la mènerons à terme. Ce téléphone ne contient plus vos données.',
    },
    erased: {
      title: 'Votre compte est supprimé',
      message: 'Vos données personnelles sont effacées de Scentiform et de ce téléphone.',
    },
    purged: {
      title: 'Votre compte est supprimé',
      message: 'Toutes vos données et publications sont effacées de Scentiform et de ce téléphone.',
    },
    rest: 'Tout ce qui reste, comme les publications signées «\u00A0$t(common.deletedUser)\u00A0».',
    heading: 'Votre reçu',
    keepLink: 'Conservez ce lien pour suivre la suppression à tout moment.',
    open: 'Suivre la suppression',
  },
};
