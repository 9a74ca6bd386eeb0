import type { RouteRequest } from './route-table';

/** Sends at once, and resolves to the response. */
export async function sendRequest(visitor, { method, path }, request: RouteRequest) {
  const { params, query = {}, body, form, file } = request;
  const url = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  const call = visitor[method.toLowerCase()](url).query(query);
  if (file) {
    return call.attach('file', file, 'picture.jpg');
  }
  return form ? call.type('form').send(form) : call.send(body);
}
