import { LIMITS } from '../limits';
import { LONGEST_INPUT, type Parsed, plain, shifted } from './text';

export type AreaError = 'empty' | 'not_area' | 'too_small' | 'too_large';

const M2_PER_PYEONG = 400 / 121;
const AREA =
  /^(전용\s*(?:면적)?\s*)?(\d{1,3}(?:,\d{3})+|\d+|(?=\.\d))(?:[.,](\d*))?\s*(m\^?2|sqm|제곱미터|평형?|py(?:eong)?)?$/;

export interface TypedArea {
  value: number;
  /** The number typed, when it was in 평 and may be the size that the flat was sold as. */
  pyeong: number | null;
}

export function readArea(text: string): TypedArea | { error: AreaError } {
  const typed = plain(text);
  if (typed === '') return { error: 'empty' };
  const match = typed.length > LONGEST_INPUT ? null : AREA.exec(typed);
  if (!match) return { error: 'not_area' };
  const [, ownArea, whole = '', fraction = '', unit = ''] = match;
  const digits = `0${whole}.${fraction}0`;
  const inPyeong = /^[평p]/.test(unit);
  const value = Math.round(shifted(digits, 1) * (inPyeong ? M2_PER_PYEONG : 1)) / 10;
  if (value < LIMITS.minAreaM2) return { error: 'too_small' };
  if (value > LIMITS.maxAreaM2) return { error: 'too_large' };
  return { value, pyeong: inPyeong && !ownArea ? shifted(digits, 0) : null };
}

/** Reads a floor area in m² or 평, and gives m² with one decimal. */
export function parseArea(text: string): Parsed<AreaError> {
  const area = readArea(text);
  return 'error' in area ? area : { value: area.value };
}

/** The standard sizes of flats, each with the largest 평 that it is sold as. */
const OWN_AREAS = [
  { upToPyeong: 19, areaM2: 46 },
  { upToPyeong: 22, areaM2: 49 },
  { upToPyeong: 27, areaM2: 59 },
  { upToPyeong: 30, areaM2: 74 },
  { upToPyeong: 36, areaM2: 84 },
  { upToPyeong: 41, areaM2: 101 },
  { upToPyeong: 46, areaM2: 114 },
  { upToPyeong: 52, areaM2: 135 },
];
const SMALLEST_STANDARD_PYEONG = 18;
const OWN_M2_PER_PYEONG = { small: 2.4, large: 2.7 };

/** Flats are advertised in 평 with their share of the stairs and lift; the work is on less. */
export function usualOwnArea(pyeong: number): number {
  if (pyeong < SMALLEST_STANDARD_PYEONG) return Math.round(pyeong * OWN_M2_PER_PYEONG.small);
  const standard = OWN_AREAS.find(({ upToPyeong }) => pyeong <= upToPyeong);
  return standard?.areaM2 ?? Math.round(pyeong * OWN_M2_PER_PYEONG.large);
}

/** Reads a count of days such as `3`, `３` or `3일`. */
export function parseDays(text: string, min: number, max: number): Parsed<'not_days'> {
  const value = Number(/^(\d{1,3})\s*(?:일|d|days?)?$/.exec(plain(text))?.[1]);
  return value >= min && value <= max ? { value } : { error: 'not_days' };
}
