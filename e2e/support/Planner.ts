import { expect, type Page } from '@playwright/test';

export const FIVE = ['demolition', 'electrical', 'carpentry', 'wallpaper', 'flooring'];

/** The steps of the core job, as an English-speaking user takes them. */
export class Planner {
  constructor(readonly page: Page) {}

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  get sheet() {
    return this.page.getByRole('dialog');
  }

  sheetButton(name: string | RegExp) {
    return this.sheet.getByRole('button', { name, exact: true });
  }

  get rows() {
    return this.page.getByRole('list', { name: 'Processes in order' }).getByRole('listitem');
  }

  /** A process's Timeline row, with the gap after it. */
  row(name: string) {
    return this.rows.filter({ has: this.page.getByText(name, { exact: true }) });
  }

  checkbox(name: string) {
    return this.page
      .getByRole('checkbox')
      .filter({ has: this.page.getByText(name, { exact: true }) });
  }

  async fillPlan({
    name = 'Our flat',
    start = '2027-03-08',
    budget = '10,000,000',
    area = '84',
  } = {}) {
    await this.field('Name').fill(name);
    await this.field('Start date').fill(start);
    await this.field('Total budget').fill(budget);
    await this.field('Area').fill(area);
  }

  async createPlan(fields = {}) {
    await this.button('Create').click();
    await this.fillPlan(fields);
    await this.button('Save').click();
  }

  async arrange(...names: string[]) {
    for (const name of names) await this.checkbox(name).click();
    await this.button('Arrange').click();
    await expect(this.rows.first()).toBeVisible();
  }

  /** Opens a process, does something there and comes back. */
  async inProcess(name: string, work: () => Promise<unknown>) {
    await this.row(name).getByRole('button').click();
    await work();
    await this.button('Back to schedule').click();
    await expect(this.row(name)).toBeVisible();
  }

  pin(name: string, date: string) {
    return this.inProcess(name, async () => {
      await this.field('Pinned start date').fill(date);
      await expect(this.text('You pinned it to')).toBeVisible();
    });
  }

  async addExpense(amount: string, category = 'Material', memo = '') {
    await this.button('Add expense').click();
    await this.field('Amount').fill(amount);
    await this.sheet.getByRole('radio', { name: category }).click();
    await this.field('Memo').fill(memo);
    await this.sheetButton('Save').click();
    await expect(this.sheet).toBeHidden();
  }

  async menu(item: string) {
    await this.button(/^Menu for/).click();
    await this.sheetButton(item).click();
  }
}
