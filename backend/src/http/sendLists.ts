import type { FastifyReply } from 'fastify';
import { JsonText } from '../database/JsonText';
import type { List } from '../database/pages';
import { listPart, sendParts, type Part } from './sendParts';

function isList(value: unknown): value is List<unknown> {
  return Array.isArray(value) || Symbol.asyncIterator in Object(value);
}

function jsonOf(value: unknown): string {
  return value instanceof JsonText ? value.text : JSON.stringify(value);
}

function valueParts(value: unknown): Part[] {
  return isList(value) ? ['[', listPart(value, jsonOf, ','), ']'] : [jsonOf(value)];
}

function objectParts(object: object): Part[] {
  const fields = Object.entries(object).flatMap(([name, value], index) => [
    `${index > 0 ? ',' : ''}${jsonOf(name)}:`,
    ...valueParts(value),
  ]);
  return ['{', ...fields, '}'];
}

/** Sends a `List`, or an object that holds some, as one JSON text. */
export function sendLists(reply: FastifyReply, value: object): FastifyReply {
  reply.type('application/json; charset=utf-8');
  return sendParts(reply, isList(value) ? valueParts(value) : objectParts(value));
}
