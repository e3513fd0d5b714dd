import { afterAll, describe, expect, test, vi } from 'vitest';
import areas from './cases/area.json';
import schedules from './cases/schedules.json';

afterAll(() => vi.unstubAllEnvs());

const ZONES = ['Asia/Seoul', 'America/Los_Angeles', 'America/Santiago', 'Australia/Lord_Howe'];

describe.each(ZONES)('in %s', (zone) => {
  test('every reference schedule gets its dates and warnings', async () => {
    vi.stubEnv('TZ', zone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
    // A fresh module, so that no date converted in another zone is reused.
    vi.resetModules();
    const { arrange, findWarnings, publicHolidays, workCalendar } = await import('../src');

    for (const { name, customOffDays, expected, ...plan } of schedules) {
      const calendar = workCalendar([...publicHolidays.map(({ date }) => date), ...customOffDays]);
      const arranged = arrange(plan, calendar);
      const dates = arranged.map(({ id, start, end, waitUntil }) => ({
        id,
        start,
        end,
        waitUntil,
      }));
      expect({ dates, warnings: findWarnings(arranged) }, name).toEqual(expected);
    }
  });
});

test.each(areas)('$defaultWorkDays days at $areaM2 m² is $expected', async (row) => {
  const { scaledWorkDays } = await import('../src');
  expect(scaledWorkDays(row.defaultWorkDays, row.areaM2)).toBe(row.expected);
});
