import { template, type Page } from './sendPage';

const intro = template(`
<h1><%= it.t.title %></h1>
<% if (it.failed) { %><p class="banner bad" role="alert"><%= it.t.failed %></p><% } %>
<p><%= it.t.what %></p>
<p class="quiet"><%= it.t.how %></p>
<a class="button kakao" href="/delete-account/start"><svg width="18" height="18" viewBox="0 0 18 18" aria-hidden="true"><ellipse cx="9" cy="8" rx="9" ry="7.2"/><path d="M4.6 12.5 3.4 17.6 9 13.8z"/></svg><%= it.t.signIn %></a>`);

const confirm = template(`
<h1><%= it.t.title %></h1>
<p class="banner bad"><%= it.t.what %></p>
<form method="post" action="/delete-account/confirm">
  <input type="hidden" name="code" value="<%= it.code %>">
  <label for="word"><%= it.t.label %></label>
  <input id="word" name="word" type="text" autocomplete="off" required>
  <% if (it.mistyped) { %><p class="error" role="alert"><%= it.t.mistyped %></p><% } %>
  <button class="button danger" type="submit"><%= it.t.title %></button>
  <a class="button plain" href="/delete-account"><%= it.t.cancel %></a>
</form>`);

export const deletionIntroPage: Page<{ failed: boolean }> = (data, { deletion: t }) => ({
  title: t.title,
  main: intro({ ...data, t }),
});

export const deletionConfirmPage: Page<{ code: string; mistyped: boolean }> = (
  data,
  { deletion: t },
) => ({
  title: t.title,
  main: confirm({ ...data, t }),
});
