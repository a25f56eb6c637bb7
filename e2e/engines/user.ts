import { writeFile } from 'node:fs/promises';
import { Key, type WebDriver } from 'selenium-webdriver';
import { vi } from 'vitest';

const selectors = {
  button: '[role=button]',
  checkbox: '[role=checkbox]',
  radio: '[role=radio]',
  tab: '[role=tab]',
  field: 'input, textarea',
  title: 'h1, [role=heading][aria-level="1"]',
};

/** Runs in the page. Looks in the topmost sheet, else in the screen in view and the rail. */
const findInPage = `
  const [selector, pattern] = arguments;
  const top = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;
  const textOf = (node) => node.nodeType === Node.TEXT_NODE ? node.data : nameOf(node);
  const nameOf = (element) => element.ariaHidden === 'true' ? '' :
    element.ariaLabel ?? [...element.childNodes].map(textOf).join(' ');
  return [...top.querySelectorAll(selector)].findLast((element) =>
    !element.closest('[aria-hidden=true], [aria-disabled=true]') &&
    new RegExp(pattern).test(nameOf(element).replace(/[\\s\\u2066-\\u2069]+/g, ' ').trim()));`;

/** Runs in the page. Neither browser says where a download went, so the file is taken as it is handed over. */
const catchFileInPage = `
  const create = URL.createObjectURL;
  let file;
  URL.createObjectURL = (blob) => create((file = blob));
  window.caught = new Promise((resolve) => {
    HTMLAnchorElement.prototype.click = function () {
      const reader = Object.assign(new FileReader(), { onload: () => resolve([this.download, reader.result]) });
      reader.readAsDataURL(file);
    };
  });`;

const patternOf = (name) => (typeof name === 'string' ? `^${name.replace(/[^\p{L}\d ]/gu, '\\$&')}$` : name.source);

export const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 100 });

/** What a user does, with the browser's own mouse and keys. A string is a whole accessible name. */
export class User {
  constructor(readonly driver: WebDriver) {}

  async #find(role, name) {
    const found = await this.driver.executeScript(findInPage, selectors[role], patternOf(name));
    if (!found) throw new Error(`No ${role} is named ${name}, on a page that reads:\n${await this.pageText()}`);
    return found;
  }

  pageText() {
    return this.driver.executeScript<string>('return document.body.innerText');
  }

  find(role, name) {
    return eventually(() => this.#find(role, name));
  }

  press(name, role = 'button') {
    return eventually(async () => (await this.#find(role, name)).click());
  }

  keys(...keys) {
    return this.driver
      .actions()
      .sendKeys(...keys)
      .perform();
  }

  /** Clicks in each field and types, as one does over a selected amount. */
  async type(values) {
    for (const [label, text] of Object.entries(values)) {
      await this.press(label, 'field');
      await this.keys(text);
    }
  }

  async valueOf(label) {
    return (await this.find('field', label)).getProperty('value');
  }

  withControl(key) {
    return this.driver.actions().keyDown(Key.CONTROL).sendKeys(key).keyUp(Key.CONTROL).perform();
  }

  /** Puts a text on the real clipboard, as a spreadsheet would. */
  async copy(text) {
    await this.driver.executeScript(
      `const [text] = arguments;
       addEventListener('copy', (event) => (event.clipboardData.setData('text/plain', text), event.preventDefault()), { once: true });
       addEventListener('keydown', () => document.execCommand('copy'), { once: true });`,
      text,
    );
    await this.keys(Key.F9);
  }

  async drag(from, to) {
    const [start, end] = [await this.find('button', from), await this.find('button', to)];
    await this.driver.actions().move({ origin: start }).press().move({ origin: end }).release().perform();
  }

  async export(format, path) {
    await this.driver.executeScript(catchFileInPage);
    await this.press('Export');
    await this.press(new RegExp(`^${format}`));
    const [name, dataUrl] = await this.driver.executeScript<string[]>('return window.caught');
    await writeFile(path, dataUrl.split(',')[1], 'base64');
    return { name, path };
  }

  back() {
    return this.driver.navigate().back();
  }
}
