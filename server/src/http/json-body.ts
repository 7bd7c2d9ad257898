import type { FastifyInstance } from 'fastify';
import { HttpError } from './errors';
import { JSON_DEPTH, JSON_VALUES } from './limits';

/** Runs before parsing, since a small body can hold a million values and each would be checked and reported. */
function shapeProblem(text: string): HttpError | undefined {
  let [depth, values] = [0, 1];
  for (let at = 0; at < text.length; at++) {
    const mark = text[at];
    if (mark === '"') {
      while (++at < text.length && text[at] !== '"') if (text[at] === '\\') at++;
    } else if (mark === ']' || mark === '}') {
      depth--;
    } else if (mark === '[' || mark === '{' || mark === ',') {
      if (mark !== ',' && ++depth > JSON_DEPTH)
        return new HttpError(400, 'invalid', `JSON can be nested up to ${JSON_DEPTH} deep.`);
      if (++values > JSON_VALUES)
        return new HttpError(413, 'too_large', `A request can hold up to ${JSON_VALUES} values.`);
    }
  }
}

export function parseJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients send a JSON content type with no body, as for signing out.
    if (!text) return done(null, undefined);
    const problem = shapeProblem(text);
    return problem ? done(problem) : parseJson(request, text, done);
  });
}
