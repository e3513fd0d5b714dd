import { draftedSchedule, EMPTY_DRAFT, starterSets, stepDraft } from '@chagok/scheduler';
import { describe, expect, test } from 'vitest';
import { NO_PICKS, pickEdits, toggleSet } from '@/components/screens/picker/pickEdits';
import { calendar, pin, viewOf } from '../schedule/support';

const tapping = (...sets) => sets.reduce(toggleSet, NO_PICKS);

function arranged(view, picks) {
  const edits = pickEdits(view, picks, (code) => code);
  const draft = stepDraft(view.stored, view.draft ?? EMPTY_DRAFT, edits, calendar);
  return { ...view, draft, schedule: draftedSchedule(view.stored, draft, calendar) };
}

const daysOf = ({ schedule }) =>
  Object.fromEntries(schedule.processes.map(({ code, workDays }) => [code, workDays]));
const afterSets = (...sets) => daysOf(arranged(viewOf([]), tapping(...sets)));

describe('starter sets', () => {
  test('tapping Kitchen twice leaves the bathroom as it was', () => {
    expect(afterSets('bathroom', 'kitchen', 'kitchen')).toEqual(afterSets('bathroom'));
    expect(Object.keys(afterSets('bathroom'))).toHaveLength(8);
  });

  test.each([
    [['bathroom'], { demolition: 1, tiling: 2, waterproofing: 1 }],
    [['bathroomOverlay'], { demolition: 1, tiling: 1 }],
    [['bathroom', 'kitchen'], { demolition: 2, tiling: 3, electrical: 1 }],
    [['bathroom', 'bathroomOverlay', 'kitchen'], { demolition: 2, tiling: 3 }],
  ])('%j bring their own days', (sets, days) => {
    expect(afterSets(...sets)).toMatchObject(days);
  });

  test('tiling over the old bathroom needs no waterproofing', () => {
    expect(afterSets('bathroomOverlay')).not.toHaveProperty('waterproofing');
  });

  test('the whole home has the catalogue’s days, with any other set too', () => {
    const typical = daysOf(viewOf(starterSets.wholeHome));
    expect(afterSets('wholeHome')).toEqual(typical);
    expect(afterSets('bathroom', 'wholeHome')).toEqual({ ...typical, grout: 1 });
  });

  test('a set added later grows an earlier set’s days, and not the user’s own', () => {
    const days = (id, workDays) => ({ type: 'workDays', id, workDays });
    const saved = viewOf(starterSets.bathroom, days('demolition', 1), days('tiling', 5));
    expect(daysOf(arranged(saved, tapping('wholeHome')))).toMatchObject({
      demolition: 2,
      tiling: 5,
    });
    expect(pickEdits(saved, tapping('bathroom'), String)).toEqual([]);
  });
});

test.each([
  ['its box', { sets: [], ticks: { tiling: true } }],
  ['a set', tapping('bathroom')],
])('an unticked process returns as it was, by %s', (_, picks) => {
  const longer = { type: 'workDays', id: 'tiling', workDays: 4 };
  const saved = viewOf(['demolition', 'tiling'], pin('tiling', '2027-04-05'), longer);
  const without = arranged(saved, { sets: [], ticks: { tiling: false } });
  expect(daysOf(without)).not.toHaveProperty('tiling');
  expect(arranged(without, picks).schedule.processes).toContainEqual(saved.stored.processes[1]);
});
