import { bars } from './bars';
import { budget } from './budget';
import { calendar } from './calendar';
import { common } from './common';
import { costs } from './costs';
import { crews } from './crews';
import { defects } from './defects';
import { estimates } from './estimates';
import { input } from './input';
import { options } from './options';
import { offers } from './offers';
import { pages } from './pages';
import { picker } from './picker';
import { planForm } from './planForm';
import { plans } from './plans';
import { process } from './process';
import { reminders } from './reminders';
import { risks } from './risks';
import { schedule } from './schedule';
import { settings } from './settings';
import { signIn } from './signIn';
import { site } from './site';
import { sync } from './sync';
import { todo } from './todo';
import { timeline } from './timeline';

export const areas = {
  bars,
  budget,
  calendar,
  common,
  costs,
  crews,
  defects,
  estimates,
  input,
  options,
  offers,
  pages,
  picker,
  planForm,
  plans,
  process,
  reminders,
  risks,
  schedule,
  settings,
  signIn,
  site,
  sync,
  todo,
  timeline,
};
