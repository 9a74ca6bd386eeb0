import { Reusable } from './reusable';

function counter() {
  let computed = 0;
  const recipe = {
    readStamp: jest.fn(async () => 'old'),
    compute: jest.fn(async () => ++computed),
  };
  return { ...recipe, value: new Reusable(recipe) };
}

test('a value is computed once per stamp, also for requests that come together', async () => {
  const { value, readStamp } = counter();
  expect(await Promise.all([value.current(), value.current()])).toEqual([1, 1]);
  expect(await value.current()).toBe(1);
  readStamp.mockResolvedValue('new');
  expect(await value.current()).toBe(2);
});

test('an old stamp that arrives late does not replace a newer value', async () => {
  const { value, readStamp } = counter();
  await value.current();
  readStamp.mockResolvedValueOnce('new').mockResolvedValueOnce('old');
  expect(await Promise.all([value.current(), value.current()])).toEqual([2, 2]);
});

test('a failed computation is tried again', async () => {
  const { value, compute } = counter();
  compute.mockRejectedValueOnce(new Error('Outage'));
  await expect(value.current()).rejects.toThrow('Outage');
  expect(await value.current()).toBe(1);
});
