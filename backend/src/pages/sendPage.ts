import { Eta } from 'eta';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sendParts, type Part } from '../http/sendParts';
import { LANGUAGES, MESSAGES, type Language, type Messages } from './messages';
import { STYLES } from './styles';

/** Turns data into a page's title and the markup of its main part. */
export type Page<Data> = (
  data: Data,
  t: Messages,
  language: Language,
) => { title: string; main: string | Part[]; preview?: string };

const eta = new Eta({ autoEscape: true, rmWhitespace: true });

/** Compiles a template. `<%= %>` escapes what it prints, so users' text stays text. */
export function template(source: string): (data: object) => string {
  const compiled = eta.compile(source);
  return (data) => eta.render(compiled, data);
}

const opening = template(`<!doctype html>
<html lang="<%= it.language %>">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <meta name="referrer" content="no-referrer">
  <title><%= it.title %> · <%= it.product %></title>
  <% if (it.preview) { %>
    <meta property="og:title" content="<%= it.title %> · <%= it.product %>">
    <meta property="og:description" content="<%= it.preview %>">
  <% } %>
  <link rel="icon" href="data:,">
  <style><%~ it.styles %></style>
</head>
<body>
  <header><div><%= it.product %></div></header>
  <main>`);

const CLOSING = '</main></body></html>';

const NO_SCRIPTS = [
  "default-src 'none'",
  "img-src 'self' data:",
  "style-src 'unsafe-inline'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export function languageOf(request: FastifyRequest): Language {
  return request.language([...LANGUAGES]) === 'ko' ? 'ko' : 'en';
}

/** Sends a page in the reader's language. */
export function sendPage<Data>(reply: FastifyReply, page: Page<Data>, data: Data): FastifyReply {
  const language = languageOf(reply.request);
  const t = MESSAGES[language];
  const { main, ...head } = page(data, t, language);
  reply
    .type('text/html; charset=utf-8')
    .headers({ 'cache-control': 'no-store', 'content-security-policy': NO_SCRIPTS });
  const before = opening({ ...head, language, product: t.product, styles: STYLES });
  return sendParts(reply, [before, main, CLOSING].flat());
}
