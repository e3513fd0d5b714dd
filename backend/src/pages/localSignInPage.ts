import { LIMITS } from '@chagok/contract';
import { template, type Page } from './sendPage';

interface LocalSignIn {
  action: string;
  cancelUrl: string;
  name: string;
  invalid: boolean;
}

const main = template(`
<h1><%= it.t.title %></h1>
<p class="banner caution"><%= it.t.banner %></p>
<form method="post" action="<%= it.action %>">
  <label for="name"><%= it.t.name %></label>
  <input id="name" name="name" type="text" value="<%= it.name %>" maxlength="${LIMITS.labelLength}" aria-describedby="note" required autofocus>
  <p id="note" class="<%= it.invalid ? 'error' : 'quiet' %>"><%= it.invalid ? it.t.invalid : it.t.hint %></p>
  <button class="button" type="submit"><%= it.t.submit %></button>
  <a class="button plain" href="<%= it.cancelUrl %>"><%= it.t.cancel %></a>
</form>`);

export const localSignInPage: Page<LocalSignIn> = (data, { local: t }) => ({
  title: t.title,
  main: main({ ...data, t }),
});
