import { buildAnswers } from '../../../dev/seed/build-answers';
import { deleteAccount, newReceiptKey } from '../deletion';
import { postComment, targetOf } from '../posts';

export interface RouteRequest {
  /** The values of the path's `:names`. */
  params?: object;
  query?: object;
  /** Sent as JSON. */
  body?: object;
  /** Sent as a web page's form is. */
  form?: object;
  /** Sent as the multipart field `file`. */
  file?: Buffer;
}

type Row = [
  route: string,
  /** `anyone` ignores a token, `guests` needs none but checks one, `named` needs a nickname. */
  access: 'anyone' | 'guests' | 'members' | 'named' | 'author' | 'moderators',
  status: number,
  /** Builds a valid request from the fields of `buildScene`, and `caller`. */
  build?: (scene) => RouteRequest | Promise<RouteRequest>,
];

const page = { page: 1 };
const opinion = { rating: 2, text: 'It fades within the hour.', longevity: 1, sillage: 2 };

const withId = ({ id }, rest = {}) => ({ params: { id }, ...rest });
const ofPerfume = (perfumeId, rest = {}) => ({ params: { perfumeId }, ...rest });

const filterOf = ({ brandId }) => ({
  q: 'eau',
  brandIds: [brandId],
  notes: ['iris'],
  moods: ['calm'],
  genderLean: 'shared',
  discontinued: true,
});
const bannerOf = s => ({
  title: 'Oud',
  imageId: s.banner.imageId,
  filter: filterOf(s),
  active: true,
});

async function bannerOrder({ api }) {
  const banners = await api.database.rows('SELECT id FROM banners');
  return { body: { ids: banners.map(({ id }) => id) } };
}

async function firstReport({ friend, review }) {
  return { body: { ...targetOf(await postComment(friend, review)), reason: 'Spam' } };
}

async function signInAttempt({ api, caller: { email } }) {
  return { body: { email, code: await api.askForCode(email) } };
}

async function deletionAttempt({ api, caller: { email } }) {
  await api.guest.post('/delete-account/code').type('form').send({ email }).expect(200);
  return { form: { email, code: await api.latestCode(email), erasePostsNow: 'on' } };
}

async function someReceipt({ api }) {
  const { receiptKey } = await deleteAccount(await api.signUp());
  return { params: { receiptKey } };
}

// prettier-ignore
const TABLE: Row[] = [
  ['GET /health', 'anyone', 200],
  ['GET /images/:id', 'anyone', 200, s => withId({ id: s.banner.imageId })],

  ['POST /auth/code', 'anyone', 204, s => ({ body: { email: s.caller.email } })],
  ['POST /auth/signin', 'anyone', 200, signInAttempt],
  ['POST /auth/refresh', 'anyone', 200, s => ({ body: { refreshToken: s.owner.tokens.refreshToken } })],
  ['POST /auth/signout', 'members', 204],

  ['GET /me', 'members', 200],
  ['PUT /me/nickname', 'members', 200, s => ({ body: { nickname: s.caller.email.slice(0, 12) } })],
  ['POST /me/avatar', 'members', 200, s => ({ file: s.jpeg })],

  ['POST /tests', 'members', 200, () => ({ body: { answers: buildAnswers([0, 1, 2, 3]) } })],
  ['GET /me/recommendations', 'members', 200],
  ['PUT /me/dismissals/:perfumeId', 'members', 204, s => ofPerfume(s.untouchedPerfumeId)],
  ['DELETE /me/dismissals/:perfumeId', 'members', 204, s => ofPerfume(s.perfumeId)],
  ['PUT /collection/:perfumeId', 'members', 204, s => ofPerfume(s.untouchedPerfumeId, { body: { shelf: 'tried' } })],
  ['DELETE /collection/:perfumeId', 'members', 204, s => ofPerfume(s.perfumeId)],

  ['GET /perfumes', 'guests', 200, s => ({ query: { ...filterOf(s), ...page } })],
  ['GET /perfumes/trending', 'guests', 200],
  ['GET /perfumes/:id', 'guests', 200, s => withId({ id: s.perfumeId })],
  ['GET /perfumes/:id/similar', 'guests', 200, s => withId({ id: s.perfumeId })],
  ['GET /perfumes/:id/reviews', 'guests', 200, s => withId({ id: s.perfumeId }, { query: page })],
  ['GET /brands', 'guests', 200, s => ({ query: { q: 'a', ids: s.brandId, ...page } })],
  ['GET /notes', 'guests', 200, () => ({ query: { q: 'ir', ids: 'iris', ...page } })],
  ['GET /banners', 'guests', 200],

  ['POST /reviews', 'named', 201, s => ({ body: { perfumeId: s.untouchedPerfumeId, ...opinion } })],
  ['GET /reviews/:id', 'guests', 200, s => withId(s.review)],
  ['PUT /reviews/:id', 'author', 200, s => withId(s.review, { body: opinion })],
  ['DELETE /reviews/:id', 'author', 204, s => withId(s.review)],
  ['GET /reviews/:id/comments', 'guests', 200, s => withId(s.friendsReview, { query: page })],
  ['POST /comments', 'named', 201, s => ({ body: { reviewId: s.friendsReview.id, parentId: s.comment.id, text: 'Yes.' } })],
  ['DELETE /comments/:id', 'author', 204, s => withId(s.comment)],
  ['POST /reports', 'named', 204, firstReport],

  ['GET /users/:id', 'guests', 200, s => withId(s.owner)],
  ['GET /users/:id/collection', 'guests', 200, s => withId(s.owner, { query: { shelf: 'owned', ...page } })],
  ['GET /users/:id/reviews', 'guests', 200, s => withId(s.owner, { query: page })],
  ['GET /me/similar-users', 'members', 200],
  ['POST /follows', 'named', 204, s => ({ body: { followeeId: s.stranger.id } })],
  ['DELETE /follows/:followeeId', 'named', 204, s => ({ params: { followeeId: s.friend.id } })],

  ['GET /admin/reports', 'moderators', 200, () => ({ query: { queue: 'open', ...page } })],
  ['POST /admin/reports/hide', 'moderators', 204, s => ({ body: targetOf(s.friendsReview) })],
  ['POST /admin/reports/restore', 'moderators', 204, s => ({ body: targetOf(s.hiddenComment) })],
  ['GET /admin/banners', 'moderators', 200],
  ['POST /admin/banners', 'moderators', 201, s => ({ body: bannerOf(s) })],
  ['PUT /admin/banners/:id', 'moderators', 200, s => withId(s.banner, { body: bannerOf(s) })],
  ['PUT /admin/banner-order', 'moderators', 204, bannerOrder],
  ['POST /admin/banner-images', 'moderators', 201, s => ({ file: s.jpeg })],

  ['GET /me/deletion-preview', 'members', 200],
  ['GET /me/export', 'members', 200],
  ['DELETE /me', 'members', 200, () => ({ body: { erasePostsNow: false, receiptKey: newReceiptKey() } })],
  ['GET /deletions/:receiptKey', 'anyone', 200, someReceipt],
  ['GET /delete-account', 'anyone', 200, () => ({ query: { lang: 'fr' } })],
  ['POST /delete-account/code', 'anyone', 200, s => ({ form: { email: s.caller.email } })],
  ['POST /delete-account/confirm', 'anyone', 200, deletionAttempt],
  ['GET /delete-account/receipt/:receiptKey', 'anyone', 200, someReceipt],
  ['GET /delete-account/assets/:file', 'anyone', 200, () => ({ params: { file: 'page.css' } })],
];

const READS_THAT_WRITE = ['GET /perfumes/:id', 'GET /me/recommendations'];

export const ROUTES = TABLE.map(([name, access, status, build = () => ({})]) => {
  const [method, path] = name.split(' ');
  const writes = method !== 'GET' || READS_THAT_WRITE.includes(name);
  return { name, method, path, access, status, writes, build };
});

/** For `test.each`, whose own `$name` cuts long names short. */
export const byName = routes => routes.map(route => [route.name, route]);
