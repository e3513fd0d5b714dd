import { listPart } from '../http/sendParts';
import type { SharedDefects } from '../services/sharedDefects';
import type { Language } from './messages';
import { template, type Page } from './sendPage';

const heading = template(`
<h1><%= it.planName %></h1>
<p class="quiet"><%= it.t.count(it.count) %> · <%= it.t.until(it.expiry) %></p>`);

const card = template(`
<article class="card">
  <span class="pill <%= it.status %>"><%= it.t.statuses[it.status] %></span>
  <h2><%= it.t.types[it.type] %><%= it.location && ' · ' + it.location %></h2>
  <% if (it.notes) { %><p class="notes"><%= it.notes %></p><% } %>
  <div class="photos">
    <% it.photoPaths.forEach((path, index, all) => { %>
      <a href="<%= path %>"><img src="<%= path %>" alt="<%= it.t.photo(index + 1, all.length) %>" loading="lazy"></a>
    <% }) %>
  </div>
</article>`);

const footnote = template('<p class="quiet"><%= it.count > 0 ? it.t.hint : it.t.none %></p>');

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
export const sharedDefectsPage: Page<SharedDefects> = (shared, { shared: t }, language) => {
  const { planName, count, defects, expiresAt } = shared;
  const expiry = EXPIRY_FORMATS[language].format(new Date(expiresAt));
  return {
    title: t.title,
    preview: t.preview,
    main: [
      heading({ planName, count, expiry, t }),
      listPart(defects, (defect) => card({ ...defect, t })),
      footnote({ count, t }),
    ],
  };
};
