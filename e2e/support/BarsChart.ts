import { expect, type CDPSession, type Page } from '@playwright/test';

export const DAY_WIDTH = 20;

type Point = { x: number; y: number };

/** The Bars tab under a mouse or a finger. Bars are named by their number, from 1. */
export class BarsChart {
  private at: Point = { x: 0, y: 0 };
  private touch?: CDPSession;

  constructor(private readonly page: Page) {}

  async open({ touch = false } = {}) {
    await this.page.getByRole('tab', { name: /Bars|막대/ }).click();
    await expect(this.page.getByTestId('bar-1')).toBeAttached();
    if (touch) this.touch = await this.page.context().newCDPSession(this.page);
    return this;
  }

  get readout() {
    return this.page.getByTestId('drag-readout');
  }

  /** A process's row, whose name holds its dates and marks. */
  row(name: string) {
    return this.page.getByRole('button', { name: new RegExp(`^${name}, `) });
  }

  /** Where a bar is, once it has stopped moving. */
  async box(number: number) {
    const bar = this.page.getByTestId(`bar-${number}`);
    await (await bar.elementHandle())!.waitForElementState('stable');
    return (await bar.boundingBox())!;
  }

  scrollLeft() {
    return this.page.getByTestId('bars-across').evaluate((element) => element.scrollLeft);
  }

  /** Lands on the middle of a bar's first day. */
  async press(number: number) {
    const { x, y, width, height } = await this.box(number);
    this.at = { x: x + Math.min(width, DAY_WIDTH) / 2, y: y + height / 2 };
    if (this.touch) return this.send('touchStart', [this.at]);
    await this.page.mouse.move(this.at.x, this.at.y);
    await this.page.mouse.down();
  }

  async hold(number: number) {
    await this.press(number);
    await expect(this.readout).toBeVisible();
  }

  /** A finger's swipe from a bar. It is sent all at once, so a busy machine cannot make it a hold. */
  async swipe(number: number, distance: number) {
    const { x, y } = await this.box(number);
    const along = (share: number) => [{ x: x + 8 + distance * share, y: y + 8 }];
    await Promise.all([
      this.send('touchStart', along(0)),
      ...[0.25, 0.5, 0.75, 1].map((share) => this.send('touchMove', along(share))),
      this.send('touchEnd', []),
    ]);
  }

  async moveTo({ x = this.at.x, y = this.at.y }, steps = 6) {
    const from = this.at;
    for (let step = 1; step <= steps; step++) {
      this.at = {
        x: from.x + ((x - from.x) * step) / steps,
        y: from.y + ((y - from.y) * step) / steps,
      };
      await (this.touch
        ? this.send('touchMove', [this.at])
        : this.page.mouse.move(this.at.x, this.at.y));
    }
  }

  moveDays(days: number, steps?: number) {
    return this.moveTo({ x: this.at.x + days * DAY_WIDTH }, steps);
  }

  async release(how: 'touchEnd' | 'touchCancel' = 'touchEnd') {
    await (this.touch ? this.send(how, []) : this.page.mouse.up());
    await expect(this.readout).toBeHidden();
  }

  private async send(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    touchPoints: Point[],
  ) {
    await this.touch?.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
