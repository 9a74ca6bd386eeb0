import { buildAnswers } from '../../dev/seed/build-answers';

export const takeTest = (member, scores = [4, 3, 2, 1]) =>
  member
    .post('/tests')
    .send({ answers: buildAnswers(scores) })
    .expect(200);

export async function signUpTested(api, scores?: number[]) {
  const member = await api.signUp();
  await takeTest(member, scores);
  return member;
}

export const shelve = (member, perfumeId, shelf = 'owned') =>
  member.put(`/collection/${perfumeId}`).send({ shelf }).expect(204);

export const dismiss = (member, perfumeId) => member.put(`/me/dismissals/${perfumeId}`).expect(204);

export const setOf = async (member, language = 'en') =>
  (await member.get('/me/recommendations').set('Accept-Language', language).expect(200)).body;

export const idsOf = set => set.items.map(item => item.perfumeId);
