import type { SharedDefects } from '../services/shares';
import type { Language } from './messages';
import { template, type Page } from './sendPage';

const main = template(`
<h1><%= it.planName %></h1>
<p class="quiet"><%= it.t.count(it.defects.length) %> · <%= it.t.until(it.expiry) %></p>
<% for (const defect of it.defects) { %>
  <article class="card">
    <span class="pill <%= defect.status %>"><%= it.t.statuses[defect.status] %></span>
    <h2><%= it.t.types[defect.type] %><%= defect.location && ' · ' + defect.location %></h2>
    <% if (defect.notes) { %><p class="notes"><%= defect.notes %></p><% } %>
    <div class="photos">
      <% defect.photoPaths.forEach((path, index, all) => { %>
        <a href="<%= path %>"><img src="<%= path %>" alt="<%= it.t.photo(index + 1, all.length) %>" loading="lazy"></a>
      <% }) %>
    </div>
  </article>
<% } %>
<p class="quiet"><%= it.defects.length ? it.t.hint : it.t.none %></p>`);

// A page without scripts cannot know its reader's zone, and the site is in Korea.
const expiryFormat = (locale: string): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(locale, {
    timeZone: 'Asia/Seoul',
    month: 'short',
    day: 'numeric',
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });

const EXPIRY_FORMATS: Record<Language, Intl.DateTimeFormat> = {
  en: expiryFormat('en-GB'),
  ko: expiryFormat('ko-KR'),
};

/** The title and preview say nothing of the plan, because chat apps keep them after expiry. */
export const sharedDefectsPage: Page<SharedDefects> = (shared, { shared: t }, language) => ({
  title: t.title,
  preview: t.preview,
  main: main({ ...shared, t, expiry: EXPIRY_FORMATS[language].format(new Date(shared.expiresAt)) }),
});
