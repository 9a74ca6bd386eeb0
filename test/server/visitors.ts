import { randomBytes } from 'node:crypto';
import request from 'supertest';

/** Guests and members of a running dev or test API, as supertest agents. They use only HTTP. */
export function visitorsOf(url: string) {
  const guest = request.agent(url);
  const withToken = accessToken => request.agent(url).auth(accessToken, { type: 'bearer' });

  async function latestCode(email) {
    const { body } = await guest.get('/dev/mail').query({ to: email }).expect(200);
    return body[0].text.match(/\d{6}/)[0];
  }

  async function askForCode(email) {
    await guest.post('/auth/code').send({ email }).expect(204);
    return latestCode(email);
  }

  /** The agent also carries `id`, `email`, `nickname` and `tokens`. */
  async function signIn(email) {
    const code = await askForCode(email);
    const { body: tokens } = await guest.post('/auth/signin').send({ email, code }).expect(200);
    const agent = withToken(tokens.accessToken);
    const { id, nickname } = (await agent.get('/me').expect(200)).body;
    return Object.assign(agent, { id, email, nickname, tokens });
  }

  /** A new member. A nickname of null leaves them without one. */
  async function signUp(nickname: string | null = `m_${randomBytes(5).toString('hex')}`) {
    const member = await signIn(`${randomBytes(6).toString('hex')}@scentiform.test`);
    if (nickname) {
      await member.put('/me/nickname').send({ nickname }).expect(200);
    }
    return Object.assign(member, { nickname });
  }

  return { guest, withToken, latestCode, askForCode, signIn, signUp };
}
