import type { admin as english } from '../en/admin';

export const admin: typeof english = {
  title: 'Administration',
  sections: { open: 'Signalés', hidden: 'Masqués', banners: 'Bannières' },
  reports: {
    review: 'Avis sur {{perfume}}',
    comment: 'Commentaire sur {{perfume}}',
    by: 'Signalé par {{name}}',
    hide: 'Masquer',
    keepHidden: 'Laisser masqué',
    restore: 'Rétablir',
    keepVisible: 'Laisser visible',
    erasedReason: 'Le motif a été effacé avec le compte.',
    empty: {
      open: {
        title: 'Rien à traiter',
        message: 'Les avis et commentaires signalés vous attendront ici.',
      },
      hidden: { title: 'Rien n’est masqué', message: 'Un contenu masqué peut être rétabli ici.' },
    },
  },
  banners: {
    create: 'Nouvelle bannière',
    edit: 'Modifier la bannière',
    editNamed: 'Modifier {{title}}',
    moveUp: 'Monter {{title}}',
    moveDown: 'Descendre {{title}}',
    activate: 'Activer',
    deactivate: 'Désactiver',
    inactive: 'Inactive',
    noneTitle: 'Aucune bannière',
    noneMessage: 'Une bannière de l’accueil ouvre la recherche avec les filtres de votre choix.',
    titleField: 'Titre',
    chooseImage: 'Choisir une image',
    imageHint: 'Préférez une image large. Elle sera recadrée.',
    imageMissing: 'Choisissez une image pour la bannière.',
    opens: 'Ouvre la recherche avec',
    searchText: 'Texte recherché (facultatif)',
    active: 'Afficher sur l’accueil',
  },
};
