import { ERROR_STATUS } from '../../shared/responses/common';

export const API_URL = 'https://api.scentiform.test';

export const pageOf = (items = [], nextPage = null) => ({ items, nextPage });

export const refusal =
  (code, details = {}) =>
  () =>
    Response.json({ code, message: code, ...details }, { status: ERROR_STATUS[code] });

export function lostConnection() {
  throw new TypeError('Network request failed');
}

/** An answer that comes only when the test calls `release`. */
export function heldAnswer() {
  let release;
  const held = new Promise(resolve => (release = resolve));
  return Object.assign(() => held, { release });
}

/**
 * Answers `fetch` from a table such as `{ 'GET /me': account }`. An answer is a JSON body, null
 * for a 204, or a function of the request that gives either, or a `Response`. Any other route is 404.
 */
export function scriptApi(answers) {
  const requests = [];
  global.fetch = async (url, { method, headers, body, signal }) => {
    const { pathname, searchParams } = new URL(url);
    const request = {
      route: `${method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      body: typeof body === 'string' ? JSON.parse(body) : body,
      headers,
      signal,
    };
    requests.push(request);
    const script = request.route in answers ? answers[request.route] : refusal('not_found');
    const answer = typeof script === 'function' ? await script(request) : script;
    if (answer instanceof Response) {
      return answer;
    }
    return answer ? Response.json(answer) : new Response(null, { status: 204 });
  };
  return {
    answer: more => Object.assign(answers, more),
    requestsTo: route => requests.filter(request => request.route === route),
  };
}
