import { describe, expect, test } from 'vitest';
import { timelineItem } from '@/components/screens/schedule/timeline/timelineItem';
import { areas } from '@/lib/i18n/messages';
import { withParticle } from '@/lib/i18n/particles';
import { pinNotes } from '@/lib/schedule/pinNotes';
import { whyStart } from '@/lib/schedule/whyThisDate';
import { riskReason } from '@/lib/schedule/wording';
import { en, ko, pin, viewOf } from './support';

const reasons = (view, format) => view.risks.map((risk) => riskReason(risk, format));
const gaps = (view) =>
  view.schedule.processes.map((it) => timelineItem(it, false, { view, format: en }).gap);

describe('a reason', () => {
  test('states the requirement and the shortfall', () => {
    const view = viewOf(['wallpaper', 'flooring'], pin('flooring', '2027-03-10'));
    expect(reasons(view, en)).toEqual([
      'Flooring needs the wallpaper paste to dry for 2 days; it starts 1 day early.',
    ]);
    expect(reasons(view, ko)).toEqual([
      '바닥재 전에 도배 풀 건조 기간(2일)이 필요한데, 1일 일찍 시작해요.',
    ]);
  });

  test('never says "0 days" of a prerequisite with no wait', () => {
    const view = viewOf(['carpentry', 'film'], pin('film', '2027-03-08'));
    expect(reasons(view, en)[0]).toBe(
      'Interior film needs Carpentry finished first; it starts 2 days early.',
    );
    expect(reasons(view, ko)[0]).toBe(
      '인테리어 필름은 목공이 끝나야 할 수 있는데, 2일 일찍 시작해요.',
    );
  });

  test('gives the catalogue’s reason for the order only between trades that need each other', () => {
    expect(reasons(viewOf(['carpentry', 'film'], pin('film', '2027-03-05')), en)[1]).toContain(
      'sawdust',
    );
    expect(reasons(viewOf(['tiling', 'film'], pin('film', '2027-03-04')), en)).toEqual([
      'Interior film comes after Tiling in the order, but starts 4 days before it.',
    ]);
  });

  test('keeps a name that looks like a template as text', () => {
    const name = '{{early}} $t(common.save) <b>';
    const view = viewOf(
      ['film'],
      { type: 'add', id: 'own', code: 'own', name, workDays: 3, afterId: null },
      pin('film', '2027-03-08'),
    );
    expect(reasons(view, en)[0]).toBe(
      `Interior film needs ${name} finished first; it starts 2 days early.`,
    );
  });
});

describe('a pin', () => {
  const noted = (code, date) => {
    const view = viewOf([code], pin(code, date));
    return [pinNotes(view.schedule.processes[0], view, en), reasons(view, en)];
  };

  test('on a day off gets a note, and for noisy work the building’s rule too', () => {
    for (const date of ['2027-03-14', '2027-05-05']) {
      expect(noted('wallpaper', date)).toEqual([[expect.any(String)], []]);
      expect(noted('demolition', date)[1]).toEqual([
        expect.stringContaining('Most buildings forbid noisy work on weekends and holidays'),
      ]);
    }
  });

  test('has its year questioned only where its row is flagged too', () => {
    expect(noted('wallpaper', '2027-12-20')[0]).toEqual([]);
    expect(noted('wallpaper', '2028-03-08')[0]).toEqual([
      'Pinned 12 months after the plan starts. Check the year.',
    ]);
  });
});

test('“why this date” says what holds each process of a flexible plan', () => {
  const view = viewOf(['plumbing', 'electrical', 'tiling', 'bathroom'], {
    type: 'plan',
    arrangement: 'flexible',
  });
  expect(view.schedule.processes.map((it) => whyStart(it, view, en))).toEqual([
    'It starts with the plan on Mon 8 Mar.',
    expect.stringMatching(/^Electrical wiring and Plumbing each need the flat to themselves/),
    expect.stringMatching(/^Tiling and Electrical wiring each need the flat to themselves/),
    'Tiles cure first, and work may follow from Thu 18 Mar.',
  ]);
});

test('later visits are numbered in both languages', () => {
  const visit = (id) => ({
    type: 'add',
    id,
    code: 'electrical',
    name: '',
    workDays: 1,
    afterId: null,
  });
  const { processes } = viewOf(['electrical'], visit('a'), visit('b')).schedule;
  expect([en, ko].map((format) => processes.map(format.processName).sort())).toEqual([
    ['Electrical wiring', 'Electrical wiring (visit 2)', 'Electrical wiring (visit 3)'],
    ['전기 배선', '전기 배선 2차', '전기 배선 3차'],
  ]);
});

describe('a gap', () => {
  test('names a holiday and days left free by a pin', () => {
    const view = viewOf(
      ['plumbing', 'windows', 'aircon_piping', 'bathroom'],
      pin('plumbing', '2027-02-26'),
      pin('aircon_piping', '2027-03-05'),
    );
    expect(gaps(view)).toEqual([
      'Independence Movement Day, Mon 1 Mar',
      '2 free work days before the next date',
      '',
      '',
    ]);
  });

  test('names an older wait that is still running, and does not call it free', () => {
    const view = viewOf(
      ['waterproofing', 'aircon_piping', 'tiling'],
      pin('aircon_piping', '2027-03-09'),
    );
    expect(gaps(view)[1]).toBe('Waterproofing cures for 3 days; work may follow from Thu 11 Mar');
  });
});

test('amounts are spelled in 만 and 억 in Korean', () => {
  expect([8000, 3_500_000, 120_005_000].map(ko.krwSpelled)).toEqual([
    '8,000원',
    '3,500,000원 (350만 원)',
    '120,005,000원 (1억 2,000만 5,000 원)',
  ]);
  expect(en.krw(-1_500_000)).toBe('-₩1,500,000');
});

test('a particle follows the last sound', () => {
  expect(
    ['도배', '타일', '욕실 2', '목공(1)', 'TV'].map((word) => withParticle(word, 'topic')),
  ).toEqual(['도배는', '타일은', '욕실 2는', '목공(1)은', 'TV은(는)']);
});

test('no message is empty in either language', () => {
  const texts = (tree) =>
    Object.values(tree).flatMap((it) => (typeof it === 'string' ? [it] : texts(it)));
  expect(texts(areas).filter((text) => text.trim() === '')).toEqual([]);
});
