import type { App } from './app';

export class History {
  constructor(readonly app: App) {}

  /** Newest first. */
  get changes() {
    return this.app.top.getByRole('article');
  }

  /** One that cannot be put back is refused before any question. */
  askToPutBack(text) {
    return this.changes.filter({ hasText: text }).getByRole('button', { name: 'Put back', exact: true }).click();
  }

  async putBack(text) {
    await this.askToPutBack(text);
    await this.app.page
      .getByRole('dialog', { name: 'Put this back?' })
      .getByRole('button', { name: 'Put back' })
      .click();
  }

  /** Leaves the question open. */
  async askToUndo(text) {
    await this.changes.filter({ hasText: text }).getByRole('button', { name: 'Undo', exact: true }).click();
    return this.app.page.getByRole('dialog', { name: 'Undo this?' });
  }
}
