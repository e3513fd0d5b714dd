import type { Messages } from './messages';
import { template, type Page } from './sendPage';

const main = template('<h1><%= it.title %></h1><p class="quiet"><%= it.text %></p>');

export const noticePage: Page<{ notice: keyof Messages['notices'] }> = ({ notice }, t) => ({
  title: t.notices[notice].title,
  main: main(t.notices[notice]),
});
