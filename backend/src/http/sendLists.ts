import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

function isPaged(value: unknown): value is AsyncIterable<unknown[]> {
  return Symbol.asyncIterator in Object(value);
}

function holdsPages(value: unknown): value is object {
  return isPaged(value) || (value instanceof Object && Object.values(value).some(isPaged));
}

async function* jsonParts(value: unknown): AsyncGenerator<string> {
  if (!holdsPages(value)) return yield JSON.stringify(value);
  let before = isPaged(value) ? '[' : '{';
  if (isPaged(value)) {
    for await (const page of value) {
      yield before + JSON.stringify(page).slice(1, -1);
      before = ',';
    }
    return yield ']';
  }
  for (const [name, field] of Object.entries(value)) {
    yield `${before}${JSON.stringify(name)}:`;
    yield* jsonParts(field);
    before = ',';
  }
  yield '}';
}

/** Sends a `List`, or an object of them, as one JSON text. Long ones go at the reader's pace. */
export function sendLists(reply: FastifyReply, value: unknown): FastifyReply {
  if (!holdsPages(value)) return reply.send(value);
  const json = Readable.from(jsonParts(value), { objectMode: false });
  return reply.type('application/json; charset=utf-8').send(json);
}
