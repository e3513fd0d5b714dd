import { expect, test } from 'vitest';
import { figureLines } from '@/components/screens/options/comparison';
import { formatFor } from '@/lib/i18n/format';
import { viewOf } from '../scheduleTabs/viewOf';

const arranged = (arrangement) => viewOf({ edits: [{ type: 'plan', arrangement }] });
const arrangementLine = (...views) =>
  figureLines(views, formatFor('en')).find(({ title }) => title === 'How dates are arranged');

test('a comparison names the arrangements only where they differ', () => {
  expect(arrangementLine(arranged('inOrder'), arranged('flexible')).cells).toEqual([
    { text: 'In order' },
    { text: 'Flexible' },
  ]);
  expect(arrangementLine(arranged('flexible'), arranged('flexible'))).toBeUndefined();
});
