import { exportAs, readPdf, readWorkbook } from '../support/downloads';
import type { App } from './app';

/** A Summary tab or a cash book. */
export class Summary {
  constructor(readonly app: App) {}

  get totals() {
    return this.app.top.getByTestId('totals');
  }

  /** The lines that can be opened and have this text. */
  line(text) {
    return this.app.top.getByRole('button').filter({ hasText: text });
  }

  async choosePeriod(from, to) {
    await this.app.pick('Period', 'Chosen dates');
    await this.app.fill({ From: from, To: to });
  }

  search(text) {
    return this.app.control('searchbox', 'Search').fill(text);
  }

  async exportPdf(label?) {
    const file = await exportAs(this.app, 'PDF', label);
    return { name: file.name, ...readPdf(file) };
  }

  async exportWorkbook() {
    const file = await exportAs(this.app, 'Excel');
    return { name: file.name, sheets: readWorkbook(file) };
  }
}
