import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { getPriority } from 'node:os';
import { DAY, HOUR } from '../../../shared/durations';
import { waitUntil } from '../../../test/server/wait-until';
import { runProgram } from '../../../test/server/run-program';
import { setOf, signUpTested } from '../../../test/server/taste';
import { startApi } from '../../../test/server/test-api';
import { addSmallCatalogue, breakTraining, finishTraining } from '../../../test/server/training';
import { ServingModel } from '../recommendations/serving-model';

let api, children;
const noteChild = message => children.push(message.process);

beforeEach(async () => {
  // A clock that stands still, so that no back-off ends by itself on a slow machine.
  const clock = { time: Date.now(), now: () => new Date(clock.time) };
  children = [];
  subscribe('child_process', noteChild);
  api = await startApi({ clock });
});

afterEach(async () => {
  unsubscribe('child_process', noteChild);
  await api.stop();
});

const sizeOfNewSet = async (server = api) => (await setOf(await signUpTested(server))).items.length;
const modelId = async () =>
  (await api.database.first(`SELECT id FROM models WHERE source = 'members'`)).id;

async function trainOn(perfumeCount) {
  await addSmallCatalogue(api.database, perfumeCount);
  await finishTraining(api);
}

test('nothing is trained before there is a catalogue', async () => {
  await api.app.get(ServingModel).keepUpToDate();
  expect(children).toEqual([]);
});

test('an import is learned without being asked for, and ends the sets made before it', async () => {
  await trainOn(5);
  const member = await signUpTested(api);
  expect((await setOf(member)).items).toHaveLength(5);
  await addSmallCatalogue(api.database, 9);
  await waitUntil(async () => expect((await setOf(member)).items).toHaveLength(9));
});

test('the model is trained again after a day, at a low priority', async () => {
  await trainOn(5);
  const first = await modelId();
  children = [];
  api.clock.time += DAY - HOUR;
  await finishTraining(api);
  expect(children).toEqual([]);

  api.clock.time += HOUR;
  await waitUntil(() => expect(getPriority(children[0].pid)).toBeGreaterThan(0));
  await finishTraining(api);
  expect(await modelId()).not.toBe(first);
});

test('the command trains now, and members keep their sets', async () => {
  await trainOn(20);
  const member = await signUpTested(api);
  const [first, set] = [await modelId(), await setOf(member)];
  const { exitCode, output } = await runProgram('server/src/commands/train-model.ts', {
    env: api.env,
  }).ended;
  expect([exitCode, output]).toEqual([0, expect.stringContaining('Database: scentiform_test_')]);
  expect(await modelId()).not.toBe(first);
  expect(await setOf(member)).toEqual(set);
});

test('two servers train each model once, and both use it at once', async () => {
  await trainOn(5);
  const second = await startApi({ env: api.env, clock: api.clock });
  try {
    expect(await sizeOfNewSet(second)).toBe(5);
    await api.database.rows('ALTER TABLE models ADD number serial');
    await addSmallCatalogue(api.database, 9);
    await Promise.all([api, second].map(finishTraining));
    expect(await api.database.first('SELECT max(number) FROM models')).toEqual({ max: 4 });
    expect([await sizeOfNewSet(api), await sizeOfNewSet(second)]).toEqual([9, 9]);
  } finally {
    await second.stop();
  }
});

test('a failed training is logged, leaves the last good model serving, and is tried again later', async () => {
  await trainOn(5);
  const mend = await breakTraining(api.database);
  await trainOn(9);
  expect(api.logs.join()).toContain('A training failed');
  await mend();
  await finishTraining(api);
  expect(await sizeOfNewSet()).toBe(5);

  api.clock.time += HOUR;
  await finishTraining(api);
  expect(await sizeOfNewSet()).toBe(9);
});

test('while no model can be trained at all, a member is told to try again', async () => {
  await breakTraining(api.database);
  await addSmallCatalogue(api.database);
  await (await signUpTested(api)).get('/me/recommendations').expect(503);
});

test('a model stored by another release is not used', async () => {
  await trainOn(5);
  const first = await modelId();
  await api.database.rows('UPDATE models SET format = format - 1');
  expect(await sizeOfNewSet()).toBe(5);
  expect(await modelId()).not.toBe(first);
});

test('a server that stops ends the training that it started', async () => {
  const stopping = await startApi({ prepare: addSmallCatalogue });
  await waitUntil(() => expect(children).toHaveLength(1));
  await stopping.stop();
  expect(children.map(child => child.signalCode)).toEqual(['SIGTERM']);
  expect(stopping.logs.join()).not.toContain('failed');
});
