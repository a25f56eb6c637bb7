import { pastedSheets } from '@timesheet/server/testing/pasted-sheets';
import { expect, test } from './support/fixtures';

/** Pastes from the real clipboard. A bar stands for a tab. */
async function paste(app, ...lines) {
  await app.page.context().grantPermissions(['clipboard-write']);
  await app.press('Paste from a spreadsheet');
  await expect(app.field('Rows')).toBeFocused();
  await app.page.evaluate((text) => navigator.clipboard.writeText(text), lines.join('\r\n').replaceAll('|', '\t'));
  await app.page.keyboard.press('ControlOrMeta+V');
}

const saved = async (owner, path, ...fields) =>
  (await owner.get(path)).items.map((row) => fields.map((field) => row[field]));

test('a crew is pasted, mended, saved once although the reply is lost, and undone', async ({ app, owner }) => {
  await owner.addStaff({ name: 'Efe' });
  await app.open(owner, '/staff');
  await paste(
    app,
    'EKİP||',
    'Ad Soyad|Yevmiye|Devir',
    'Veli Ak|2.250,00|-300',
    'Naz Su|sonra|',
    'EFE|900|',
    'Toplam|4.150|',
  );
  await expect(app.text('1 row needs mending, or leaving out.')).toBeVisible();
  await expect(app.control('checkbox', /^EKİP, Row 1/)).not.toBeChecked();
  await expect(app.button('Save')).toBeDisabled();

  await app.fill({ 'Daily wage, Row 4': '1000' });
  await expect(app.text("Daily wage: ₺4,150.00, the same as the sheet's own.")).toBeVisible();
  await app.press('Leave these out');
  await expect(app.text('2 people')).toBeVisible();
  await owner.fault({ mode: 'lost-reply', method: 'POST' });
  await app.press('Save');
  await app.press('Retry');
  await expect(app.button(/^Veli Ak/)).toBeVisible();
  expect(await saved(owner, '/staff', 'name', 'daily_wage', 'balance')).toEqual([
    ['Efe', '1000.00', '0.00'],
    ['Veli Ak', '2250.00', '-300.00'],
    ['Naz Su', '1000.00', '0.00'],
  ]);

  await app.page.getByRole('button', { name: 'Undo' }).click();
  await expect(app.button(/^Veli Ak/)).toHaveCount(0);
  expect(await saved(owner, '/staff', 'name')).toEqual([['Efe']]);
});

test('items wait for a column and an answer, and keep their order', { tag: '@desktop' }, async ({ app, owner }) => {
  const project = await owner.addProject();
  await app.open(owner, `/projects/${project.id}`);
  await paste(app, 'Description|Unit|Qty|Ours ($)', '"Sand,\nwashed"|t|2.500|40', '=1+1|m|3|10');
  await expect(app.text('Unit price: which column is it?')).toBeVisible();
  await app.pick('Ours \\(\\$\\)', 'Unit price');
  await expect(app.text('The sheet has amounts in USD.')).toBeVisible();
  await expect(app.text('What does 2.500 mean?')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();

  await app.control('checkbox', '2.5').click();
  await app.press('Save');
  await expect(app.page.getByText('2 items added.')).toBeVisible();
  expect(await saved(owner, `/work-items?project_id=${project.id}`, 'description', 'unit', 'total')).toEqual([
    ['Sand,\nwashed', 't', '100.00'],
    ['=1+1', 'm', '30.00'],
  ]);
});

for (const [locale, words] of Object.entries({
  'en-GB': { open: 'Paste from a spreadsheet', box: 'Rows', save: 'Save' },
  'tr-TR': { open: 'Tablodan yapıştır', box: 'Satırlar', save: 'Kaydet' },
})) {
  test.describe(locale, () => {
    test.use({ locale });

    test('lists as offices keep them are saved as they are meant', async ({ app, owner }) => {
      const project = await owner.addProject();
      const places = {
        people: ['/staff', '/staff'],
        items: [`/projects/${project.id}`, `/work-items?project_id=${project.id}`],
      };
      for (const [kind, [screen, list]] of Object.entries(places)) {
        await app.open(owner, screen);
        const sheets = pastedSheets.filter(({ of }) => of === kind);
        for (const { text, answer } of sheets) {
          await app.press(words.open);
          await app.fill({ [words.box]: text });
          if (answer) await app.control('checkbox', answer[locale.slice(0, 2)]).click();
          await app.press(words.save);
          await expect(app.sheets).toHaveCount(0);
        }
        expect((await owner.get(list)).items).toMatchObject(sheets.flatMap(({ saved }) => saved));
      }
    });
  });
}

test('a total that was passed over is taken in, and what is in doubt comes first', async ({ app, owner }) => {
  await app.open(owner, '/staff');
  const crew = Array.from({ length: 25 }, (_, at) => `Usta ${at}|${at === 24 ? 45000 : 1000 + at}|${30 + at}`);
  await paste(app, 'Name|Wage|Age', ...crew, 'TOP.|69276|');
  await expect(app.text('These columns of figures are not used: Age.')).toBeVisible();
  await expect(app.sheets.getByRole('checkbox').first()).toHaveAccessibleName(/^Usta 24/);
  await expect(app.text('25 people')).toBeVisible();
  await app.control('checkbox', /^TOP\./).click();
  await expect(app.text('26 people')).toBeVisible();
});

test('too many rows are refused, closing asks first, and a viewer cannot paste', async ({ app, owner }) => {
  await app.open(owner, '/staff');
  await paste(app, 'Name|Wage', ...Array(5001).fill('Veli|900'));
  await expect(app.text('This is more than 5,000 rows.')).toBeVisible();
  await expect(app.field('Rows')).toHaveValue('');
  await app.fill({ Rows: 'Name;Wage\nVeli;900' });
  await expect(app.button('Save')).toBeEnabled();
  await app.press('Close');
  await app.press('Discard');

  await owner.addStaff();
  await app.open(await owner.addSubuser({ staff: 'view' }), '/staff');
  await expect(app.button(/^Ahmet/)).toBeVisible();
  await expect(app.button('Paste from a spreadsheet')).toHaveCount(0);
});

test('items are typed one after another, with a unit from the chips', async ({ app, owner, page }) => {
  const project = await owner.addProject();
  await app.open(owner, `/projects/${project.id}`);
  await app.press('Add work item');
  await app.control('checkbox', 'Add another after saving').click();
  await app.control('checkbox', 'm³').click();
  await app.fill({ Description: 'Concrete', Quantity: '4', 'Unit price': '250' });
  await page.keyboard.press('Enter');
  await expect(app.text('Concrete was added at ₺1,000.00.')).toBeVisible();

  await page.keyboard.type('Door');
  await app.control('checkbox', 'piece').click();
  await app.fill({ Quantity: '2' });
  await app.field('Unit').press('Tab');
  await page.keyboard.type('90');
  await app.press('Save');
  await expect(app.text('Door was added at ₺180.00.')).toBeVisible();
  await app.press('Close');
  await expect(app.sheets).toHaveCount(0);
  expect(await saved(owner, `/work-items?project_id=${project.id}`, 'description', 'unit', 'total')).toEqual([
    ['Concrete', 'm³', '1000.00'],
    ['Door', 'piece', '180.00'],
  ]);
});
