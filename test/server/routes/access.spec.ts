import { randomUUID } from 'node:crypto';
import { deleteAccount } from '../deletion';
import { signUpTested, takeTest } from '../taste';
import { apiForSuite } from '../test-api';
import { addSmallCatalogue } from '../training';
import { byName, ROUTES } from './route-table';
import { buildScene } from './scene';
import { sendRequest } from './send-request';

const api = apiForSuite({ prepare: addSmallCatalogue });

const SIGNED_OUT = { guest: 401, deleted: 401 };
const NOT_THEIRS = { ...SIGNED_OUT, nameless: 403, other: 403, demoted: 403 };
const REFUSALS = {
  anyone: {},
  guests: { deleted: 401 },
  members: SIGNED_OUT,
  named: { ...SIGNED_OUT, nameless: 403 },
  author: { ...NOT_THEIRS, moderator: 403 },
  moderators: { ...NOT_THEIRS, owner: 403 },
};

/** Their token claims the role, whatever the database says later. */
async function signInAsModerator() {
  const member = await signUpTested(api);
  await api.setRole(member, 'moderator');
  return api.signIn(member.email);
}

/** The owner comes last, since their request may remove what the others aim at. */
async function castAround(owner) {
  const guest = Object.assign(api.guest, { email: `${randomUUID()}@scentiform.test` });
  const [deleted, demoted, moderator, other, nameless] = await Promise.all([
    signInAsModerator(),
    signInAsModerator(),
    signInAsModerator(),
    signUpTested(api),
    api.signUp(null),
  ]);
  await Promise.all([deleteAccount(deleted), api.setRole(demoted, 'member'), takeTest(nameless)]);
  return { guest, deleted, nameless, other, demoted, moderator, owner };
}

test('the table holds exactly the routes of the live router', () => {
  const live = api.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.filter(layer => layer.route)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`),
    );
  expect(ROUTES.map(({ name }) => name).sort()).toEqual(live.sort());
});

let scene, cast;

test.each(byName(ROUTES))('%s lets in only those it is meant for', async (_name, route) => {
  if (!scene || scene.isSpent) {
    scene = await buildScene(api);
    cast = await castAround(scene.owner);
  }
  scene.isSpent = route.writes;

  const answered = {};
  const expected = {};
  for (const [role, caller] of Object.entries(cast)) {
    const request = await route.build({ ...scene, caller });
    answered[role] = (await sendRequest(caller, route, request)).status;
    expected[role] = REFUSALS[route.access][role] ?? route.status;
  }
  expect(answered).toEqual(expected);
});
