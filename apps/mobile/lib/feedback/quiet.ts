// Work that is out of sight keeps out of the way while the user is being answered.

/** Covered tabs and screens catch up once there has been no edit for this long. */
export const EDITS_PAUSED_MS = 400;

let inputAt = -Infinity;

/** For a tap, and for an edit however it was made. */
export function noteInput(): void {
  inputAt = performance.now();
}

export function msSinceInput(): number {
  return performance.now() - inputAt;
}
