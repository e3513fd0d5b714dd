// Prints what the scheduler makes of its cases, for `npm run test:hermes` to compare across engines.
import { arrange, findWarnings, replan, scaledWorkDays, workCalendar } from '../src';
import areas from './cases/area.json';
import replanCases from './cases/replan.json';
import schedules from './cases/schedules.json';
import { largeCases } from './replan/largeCase';
import { offDaysOf } from './replan/referee';

const show = (name, answer) => console.log(name, JSON.stringify(answer));
const datesOf = (processes) => processes.map((it) => [it.id, it.start, it.end, it.waitUntil]);

for (const plan of schedules) {
  const arranged = arrange(plan, workCalendar(offDaysOf(plan)));
  show(plan.name, [datesOf(arranged), findWarnings(arranged)]);
}
for (const { defaultWorkDays, areaM2 } of areas) {
  show(`${defaultWorkDays} days at ${areaM2}`, scaledWorkDays(defaultWorkDays, areaM2));
}
// A search that is cut short has to stop at the same answer on every device.
const large = largeCases(replanCases).slice(0, 2);
[...replanCases, ...large].forEach((input, index) => {
  show(`replan ${index}`, datesOf(replan(input, workCalendar(offDaysOf(input)))));
});
