import { randomUUID } from 'node:crypto';
import { editSchedule, runToEnd, starterSets } from '@chagok/scheduler';
import { describe, expect, test } from 'vitest';
import { callWrites, withCalls } from '@/lib/schedule/callWrites';
import { changeLine, crewMessage } from '@/lib/crews/crewMessage';
import { crewsOf } from '@/lib/crews/crewsOf';
import { leftToTell } from '@/lib/crews/leftToTell';
import { countedRepairs } from '@/lib/crews/repairCalls';
import { calendar, en, pin, viewOf } from './support';

const TODAY = '2027-03-01';
const THREE = ['demolition', 'wallpaper', 'flooring'];

/** One device's copy of a saved plan, which has no call records yet. */
function device() {
  const data = { plan: { id: 'plan', status: 'saved' }, ...viewOf(THREE).schedule, calls: [] };
  const apply = (writes) => {
    for (const { type, id, body } of writes) {
      if (type === 'saveSchedule') data.processes = body.processes;
      if (type === 'createItem') data.calls.push(body);
      if (type === 'deleteItem') data.calls = data.calls.filter((call) => call.id !== id);
    }
    return writes;
  };
  const left = () => leftToTell(data, calendar, TODAY);
  return {
    data,
    apply,
    left,
    lines: () => left().map((job) => `${job.code} ${changeLine(job, en).replace('\n', ' ')}`),
    save(codes, ...edits) {
      const save = { writes: [{ type: 'saveSchedule', body: viewOf(codes, ...edits).schedule }] };
      return apply(withCalls(save, data, calendar, randomUUID).writes);
    },
    tell() {
      const told = left().map((job) => ({ ...job, toldDates: job.dates, toldOn: TODAY }));
      return apply(callWrites(data, told, randomUUID));
    },
  };
}

describe('who is left to call', () => {
  test('is not a crew that came late and is on site for its only day', () => {
    const phone = device();
    phone.save(THREE, pin('flooring', '2027-03-22'));
    phone.data.processes[2] = { ...phone.data.processes[2], status: 'doing' };
    expect(leftToTell(phone.data, calendar, '2027-03-22')).toEqual([]);
  });

  test('is nobody in a plan from before calls were kept, or after a first save', () => {
    const phone = device();
    expect(phone.lines()).toEqual([]);
    phone.data.plan.status = 'draft';
    phone.save(THREE, pin('flooring', '2027-03-22'));
    expect(phone.lines()).toEqual([]);
  });

  test('is the crews that are moved, new or dropped, soonest first', () => {
    const phone = device();
    phone.save(['demolition', 'wallpaper', 'lighting'], pin('wallpaper', '2027-03-11'));
    expect(phone.lines()).toEqual([
      'wallpaper Wed 10 Mar – Thu 11 Mar → Thu 11 Mar – Fri 12 Mar',
      'flooring Cancelled: Mon 15 Mar',
      'lighting New: Mon 15 Mar',
    ]);
    phone.tell();
    expect(phone.lines()).toEqual([]);
  });

  test('keeps what the crew last heard through a second save', () => {
    const phone = device();
    phone.save(THREE, pin('flooring', '2027-03-17'));
    phone.save(THREE, pin('flooring', '2027-03-19'));
    expect(phone.lines()).toEqual(['flooring Mon 15 Mar → Fri 19 Mar']);
    phone.tell();
    phone.save(THREE, pin('flooring', '2027-03-22'));
    expect(phone.lines()).toEqual(['flooring Fri 19 Mar → Mon 22 Mar']);
    expect(phone.left()[0].toldOn).toBe(TODAY);
  });

  test('drops a job that is back on the told days, or gone before anyone heard of it', () => {
    const phone = device();
    phone.save([...THREE, 'lighting'], pin('flooring', '2027-03-17'));
    phone.save(THREE);
    expect(phone.lines()).toEqual([]);
  });

  test('keeps a removed job’s latest contact', () => {
    const phone = device();
    phone.save(THREE, pin('flooring', '2027-03-17'));
    phone.data.processes[2].contactPhone = '010-2000-0000';
    phone.save(['demolition', 'wallpaper']);
    expect(phone.left()).toMatchObject([
      { contactPhone: '010-2000-0000', toldDates: ['2027-03-15'], dates: [] },
    ]);
  });

  test('leaves out finished work, also when it is removed', () => {
    const phone = device();
    phone.save(THREE, pin('flooring', '2027-03-17'));
    phone.data.processes[2].status = 'done';
    expect(phone.lines()).toEqual([]);
    phone.save(['demolition', 'wallpaper']);
    expect(phone.lines()).toEqual([]);
  });

  test('agrees on two devices when one told the crew while the other moved it again', () => {
    const [hers, his] = [device(), device()];
    his.apply(hers.save(THREE, pin('flooring', '2027-03-17')));
    const told = hers.tell();
    hers.apply(his.save(THREE, pin('flooring', '2027-03-19')));
    his.apply(told);
    for (const phone of [hers, his]) {
      expect(phone.lines()).toEqual(['flooring Wed 17 Mar → Fri 19 Mar']);
    }
  });
});

test('one crew with two jobs is one call, however its number was typed', () => {
  const job = (code, contactPhone = '', contactName = '') => ({ code, contactPhone, contactName });
  const crews = crewsOf([
    job('electrical', '010-2000-0000'),
    job('film', '010-3000-0000', 'Kim'),
    job('lighting', '+82 10 2000 0000', 'Park'),
    job('painting', '010-4000-0000', 'Kim'),
    job('film'),
    job('own'),
    job('own'),
  ]);
  expect(crews.map(({ jobs }) => jobs.map(({ code }) => code).join())).toEqual([
    'electrical,lighting',
    'film,film',
    'painting',
    'own',
    'own',
  ]);
  expect(crews[0]).toMatchObject({ contactName: 'Park', contactPhone: '010-2000-0000' });
});

test('a message covers all of a crew’s jobs, and says where and when to work', () => {
  const phone = device();
  phone.save(['demolition', 'wallpaper'], pin('wallpaper', '2027-03-12'));
  const site = { name: 'Our flat', address: '101-1203', workHours: '9 to 5' };
  expect(crewMessage(phone.left(), site, en).split('\n')).toEqual([
    '[Our flat] Wallpaper has moved from Wed 10 Mar – Thu 11 Mar to Fri 12 Mar, Mon 15 Mar. Flooring on Mon 15 Mar is cancelled. Does that work for you?',
    'Address: 101-1203',
    'Working hours: 9 to 5',
  ]);
});

describe('the calls that an offer names', () => {
  const longer = { type: 'workDays', id: 'tiling', workDays: 5 };

  /** Each repair's count and the jobs beside it, and then the crews that its save lists. */
  function offered(contacts) {
    const saved = viewOf(starterSets.wholeHome).stored;
    const processes = saved.processes.map((it) => ({ ...it, contactName: contacts(it.id) ?? '' }));
    const stored = { ...saved, processes };
    const schedule = editSchedule(stored, [longer], calendar, TODAY);
    const data = { plan: { id: 'plan', status: 'saved' }, processes, calls: [] };
    const repairs = runToEnd(countedRepairs({ stored, schedule, calendar, today: TODAY }, data));
    return Object.values(repairs ?? {}).map(({ callCount, toldAnyway, result }) => {
      const save = { writes: [{ type: 'saveSchedule', body: result }] };
      const calls = withCalls(save, data, calendar, randomUUID)
        .writes.slice(1)
        .map(({ body }) => body);
      const listed = crewsOf(leftToTell({ ...result, calls }, calendar, TODAY));
      expect(callCount + crewsOf(toldAnyway).length).toBe(listed.length);
      return [callCount, ...toldAnyway.map(({ code }) => code)];
    });
  }

  test('are those that the save lists, with the crew that slipped beside them', () => {
    expect(offered(() => '')).toEqual([
      [1, 'tiling'],
      [11, 'tiling'],
    ]);
  });

  test('count a crew with several jobs once', () => {
    const crews = { tiling: 'Kim', bathroom: 'Kim', wallpaper: 'Lee', flooring: 'Lee' };
    expect(offered((id) => crews[id])).toEqual([
      [0, 'tiling'],
      [9, 'tiling'],
    ]);
  });
});
