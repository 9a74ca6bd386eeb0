import { expect } from '@playwright/test';
import { postComment, postReview, reportPost } from '../../server/posts';
import { shelve, signUpTested, takeTest } from '../../server/taste';
import { freshPerfume } from './perfumes';

/** Creates a moderator for whom every screen has content. */
export async function createModeratorWithContent(api) {
  const moderator = await api.signUpModerator();
  const commenter = await signUpTested(api);
  const perfume = await freshPerfume(api);
  await takeTest(moderator);
  await shelve(moderator, perfume.id);
  await shelve(commenter, perfume.id);
  const review = await postReview(moderator, perfume.id);
  await reportPost(moderator, await postComment(commenter, review));
  return moderator;
}

/** For each screen: its `parent` screen, its French `heading`, and how to navigate to it. */
export const SCREENS = {
  Home: { heading: 'Scentiform', openFromParent: (app, moderator) => app.open(moderator) },
  Search: {
    parent: 'Home',
    heading: 'Recherche',
    async openFromParent(app) {
      await app.tab('Recherche').click();
      // Matches less than one page, so the list does not end in a next-page skeleton.
      await app.field('Rechercher un parfum').fill('shalimar');
    },
  },
  ForYou: {
    parent: 'Search',
    heading: 'Pour vous',
    openFromParent: app => app.tab('Pour vous').click(),
  },
  OwnProfile: {
    parent: 'Home',
    heading: 'Profil',
    openFromParent: app => app.tab('Profil').click(),
  },
  Perfume: {
    parent: 'OwnProfile',
    heading: 'Parfum',
    openFromParent: app => app.button(/1 avis/).click(),
  },
  ReviewEditor: {
    parent: 'Perfume',
    heading: 'Modifier mon avis',
    openFromParent: app => app.button('Modifier mon avis').click(),
  },
  ReviewThread: {
    parent: 'Perfume',
    heading: 'Commentaires',
    openFromParent: app => app.button(/1 commentaire/).click(),
  },
  TestResult: {
    parent: 'OwnProfile',
    heading: 'Votre identité olfactive',
    openFromParent: app => app.button('Mon identité').click(),
  },
  TasteTest: {
    parent: 'TestResult',
    heading: /^Quelle boisson/,
    openFromParent: app => app.button('Refaire le test').click(),
  },
  SimilarUsers: {
    parent: 'OwnProfile',
    heading: 'Profils proches',
    openFromParent: app => app.button('Profils proches').click(),
  },
  Member: {
    parent: 'SimilarUsers',
    heading: 'Profil',
    openFromParent: app => app.button(/1 parfum en commun/).click(),
  },
  Settings: {
    parent: 'OwnProfile',
    heading: 'Réglages',
    openFromParent: app => app.button('Réglages').click(),
  },
  Admin: {
    parent: 'Settings',
    heading: 'Administration',
    openFromParent: app => app.button('Administration').click(),
  },
  BannerEditor: {
    parent: 'Admin',
    heading: 'Nouvelle bannière',
    async openFromParent(app) {
      await app.tab('Bannières').click();
      await app.button('Nouvelle bannière').click();
    },
  },
  SignIn: {
    parent: 'Settings',
    heading: 'Se connecter',
    async openFromParent(app) {
      await app.button('Se déconnecter').click();
      await app.button('Oui, me déconnecter').click();
      await app.button('Faire le test').click();
    },
  },
  DeleteAccount: {
    parent: 'Settings',
    heading: 'Supprimer le compte',
    openFromParent: app => app.button('Supprimer le compte').click(),
  },
  DeletionOutcome: {
    parent: 'DeleteAccount',
    heading: 'Votre compte est supprimé',
    async openFromParent(app, moderator) {
      await app.field('Pseudo').fill(moderator.nickname);
      await app.button('Supprimer mon compte').click();
    },
  },
};

/** Opens the screen through its parents, and waits until it shows no skeleton. */
export async function openScreen(screenName, { app, page, moderator }) {
  const { parent, heading, openFromParent } = SCREENS[screenName];
  if (parent) {
    await openScreen(parent, { app, page, moderator });
  }
  await openFromParent(app, moderator);
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Chargement' })).toHaveCount(0);
}
