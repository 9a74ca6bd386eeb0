import { topFamiliesOf } from '../../../shared/taste';
import { signUpTested } from '../../../test/server/taste';
import { apiForSuite } from '../../../test/server/test-api';

const api = apiForSuite();

test.each([
  ['AAAAAAAAAAAAAAAA', 'FLCQ', { a: 0, b: 0, c: 0, d: 0 }],
  ['BBBBBBBBBBBBBBBB', 'WDSB', { a: 4, b: 4, c: 4, d: 4 }],
  ['BBBAABBAAABAAAAA', 'FDSQ', { a: 1, b: 2, c: 3, d: 0 }],
])(
  'a retake with %s gives %s, and replaces the code and the answers',
  async (typed, scentCode, axisScores) => {
    const member = await signUpTested(api);
    const result = { scentCode, axisScores, topFamilies: topFamiliesOf(axisScores) };
    await member
      .post('/tests')
      .send({ answers: [...typed], scentCode: 'WLCB' })
      .expect(200, result);

    expect((await member.get('/me')).body).toMatchObject(result);
    expect(
      await api.database.first(
        `SELECT string_agg(choice, '' ORDER BY question_no) AS typed FROM test_answers WHERE user_id = $1`,
        [member.id],
      ),
    ).toEqual({ typed });
  },
);

test.each([
  ['fifteen answers', Array(15).fill('A')],
  ['seventeen answers', Array(17).fill('A')],
  ['a third choice', [...Array(15).fill('A'), 'C']],
  ['a gap', [...Array(15).fill('A'), null]],
  ['nested lists', Array(16).fill(['A'])],
  ['one text', 'A'.repeat(16)],
])('a test with %s is refused, and the old code stays', async (_, answers) => {
  const member = await signUpTested(api, [4, 4, 4, 4]);
  const { body } = await member.post('/tests').send({ answers }).expect(422);
  expect(Object.keys(body.fields)).toEqual(['answers']);
  expect((await member.get('/me')).body.scentCode).toBe('WDSB');
});
