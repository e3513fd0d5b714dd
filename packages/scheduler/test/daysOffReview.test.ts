import { describe, expect, test } from 'vitest';
import { needsReview, needsReviewForDaysOff, rearrange, scheduleFrom, workCalendar } from '../src';
import { scheduleOf, withDetails } from './support';

const TODAY = '2027-03-10';
const LATE = { status: 'done', actualStart: '2027-03-08', actualEnd: '2027-03-10' };

describe.each(['inOrder', 'flexible'])('a review of a plan arranged %s', (arrangement) => {
  // On 8–9, 10–11 and 12–16 March, and the 17th.
  const planned = scheduleOf(['demolition', 'electrical', 'carpentry', 'bathroom'], {
    arrangement,
  });
  const savedWith = (offDays) => rearrange(planned, workCalendar(offDays));
  function review(saved, offDays) {
    const calendar = workCalendar(offDays);
    if (!needsReview(scheduleFrom(saved, saved.processes, calendar), calendar, TODAY)) return null;
    return needsReviewForDaysOff(saved, saved.processes, calendar, TODAY) ? 'days off' : 'facts';
  }

  test('is put down to a day off that was added to its days, or taken from them', () => {
    expect(review(planned, ['2027-03-15'])).toBe('days off');
    expect(review(planned, ['2027-03-17'])).toBe('days off');
    expect(review(savedWith(['2027-03-15']), [])).toBe('days off');
    expect(review(savedWith(['2027-03-12']), [])).toBe(
      arrangement === 'inOrder' ? 'days off' : null,
    );
    expect(review(withDetails(planned, 'demolition', LATE), ['2027-03-15'])).toBe('days off');
  });

  test('is not, where a late finish alone has caused it', () => {
    for (const offDays of [[], ['2027-03-15'], ['2027-06-01']]) {
      expect(review(withDetails(savedWith(offDays), 'demolition', LATE), offDays)).toBe('facts');
    }
  });
});
