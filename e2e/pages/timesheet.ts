import type { App } from './app';

/** The crew form. */
export class Crew {
  constructor(readonly app: App) {}

  /** From Home. */
  open() {
    return this.app.press(/^Enter today's timesheet/);
  }

  row(name) {
    return this.app.control('group', name);
  }

  tickBox(name) {
    return this.app.control('checkbox', name);
  }

  tick(name) {
    return this.tickBox(name).click();
  }

  dayType(name, dayType) {
    return this.row(name).getByRole('radio', { name: dayType });
  }

  mark(name, dayType) {
    return this.dayType(name, dayType).click();
  }

  pressIn(name, button) {
    return this.row(name).getByRole('button', { name: button, exact: true }).click();
  }

  hours(name) {
    return this.row(name).getByLabel('Overtime hours');
  }

  async addOvertime(name, hours, rate = 1) {
    await this.pressIn(name, 'Add overtime');
    await this.hours(name).fill(hours);
    await this.row(name)
      .getByRole('radio', { name: `×${rate}` })
      .click();
  }

  async search(text) {
    await this.app.press('Search');
    await this.app.control('searchbox', 'Search').fill(text);
  }
}

/** One person's past days. */
export class PastDays {
  constructor(readonly app: App) {}

  async choose(name, from, to) {
    await this.app.pick('Staff member', name);
    await this.app.fill({ From: from, To: to });
  }

  /** By its day and month, such as "3 Mar". */
  date(text) {
    return this.app.control('checkbox', new RegExp(`^\\w+,? ${text}`));
  }
}

/** What the books hold, as `[name or date, amount]` in order. */
export async function savedEntries(owner, by = 'staff_name', field = 'amount') {
  return (await owner.get('/timesheet?limit=1000')).items.map((entry) => [entry[by], entry[field]]).sort();
}

export async function addCrew(owner, ...names) {
  const crew = [];
  for (const name of names) crew.push(await owner.addStaff({ name }));
  return crew;
}

export const sitesOn = async (owner, date) =>
  (await owner.get(`/timesheet?from=${date}&to=${date}`)).items
    .map(({ staff_name, day_type, project_name, second_project_name }) =>
      [staff_name, day_type, project_name, second_project_name].filter(Boolean).join(' '),
    )
    .sort();

/** From Home. */
export const openSite = (app, name) =>
  app
    .control('group', 'Projects')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();
