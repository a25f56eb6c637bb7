import { Taken } from '../pages/taken';
import { readPdf } from '../support/downloads';
import { expect, test } from '../support/fixtures';

test('6. Offer letter export', { tag: '@desktop' }, async ({ app, owner }) => {
  const taken = new Taken(app);
  const project = await owner.addProject();
  await owner.addWorkItem(project, { description: 'Wall', quantity: '10', unit_price: '200' });
  await owner.addWorkItem(project, { description: 'Paint', quantity: '5', unit_price: '100' });
  await app.open(owner, `/projects/${project.id}`);

  const number = `${owner.today.slice(0, 4)}-001`;
  await taken.issueLetter({ Terms: 'Half in advance.' });
  await app.press('Still an offer');
  const { text } = readPdf(await taken.exportLetter(number, 'PDF'));

  expect(text).toMatch(/Total ₺?2,500\.00/);
  expect(text).toMatch(/Wall 10 m² ₺?200\.00 ₺?2,000\.00/);
  for (const part of [number, 'Yıldız Yapı', 'Deniz Konut', 'Valid until', 'Half in advance.']) {
    expect(text).toContain(part);
  }
});
