import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import type { List } from '../database/pages';

/** A piece of an answer: text in hand, or text that is made while it is sent. */
export type Part = string | AsyncIterable<string>;

export function listPart<Item>(
  list: List<Item>,
  textOf: (item: Item) => string,
  separator = '',
): Part {
  const pageText = (page: Item[]): string => page.map(textOf).join(separator);
  async function* texts(pages: AsyncIterable<Item[]>): AsyncGenerator<string> {
    let before = '';
    for await (const page of pages) {
      if (page.length === 0) continue;
      yield before + pageText(page);
      before = separator;
    }
  }
  return Array.isArray(list) ? pageText(list) : texts(list);
}

async function* inTurn(parts: Part[]): AsyncGenerator<string> {
  for (const part of parts) {
    if (typeof part === 'string') yield part;
    else yield* part;
  }
}

/** Sends the parts as one body. Unless all are in hand, it goes at the reader's pace. */
export function sendParts(reply: FastifyReply, parts: Part[]): FastifyReply {
  const isInHand = parts.every((part) => typeof part === 'string');
  return reply.send(
    isInHand ? parts.join('') : Readable.from(inTurn(parts), { objectMode: false }),
  );
}
