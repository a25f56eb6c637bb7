import { act, screen, waitFor } from '@testing-library/react-native';
import { pastedSheets } from '@timesheet/server/testing/pasted-sheets';
import en from '@/locales/en.json';
import tr from '@/locales/tr.json';
import { usePreferences } from '@/services/preferences';
import { openApp, signUp } from '../../../testing/open-app';
import { press, type } from '../../../testing/user';

test('a pasted crew is mended and saved', async () => {
  const owner = await signUp();
  await openApp(owner, '/staff');
  await press('Paste from a spreadsheet');
  await type('Rows', 'EKİP\nADI SOYADI\tYevmiye\tİşe Giriş\nVeli Ak\t2.250,00 ₺\t4 Şubat 2026\nNaz Su\tsonra\t\n');
  await screen.findByText('1 row needs mending, or leaving out.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await type('Daily wage, Row 4', '900');
  await press('Save');
  await screen.findByText('₺2,250 a day');
  expect((await owner.get('/staff')).items).toMatchObject([
    { name: 'Veli Ak', daily_wage: '2250.00', start_date: '2026-02-04' },
    { name: 'Naz Su', daily_wage: '900.00', start_date: owner.today },
  ]);
});

test('pasted items are saved once their question is answered, and undone', async () => {
  const owner = await signUp();
  const project = await owner.addProject();
  await openApp(owner, `/projects/${project.id}`);
  await press('Paste from a spreadsheet');
  await type('Rows', 'Item,Unit,Qty,Rate\n"Sand, washed",t,2.500,40');
  await press('2500', 'checkbox');
  await press('Save');
  await screen.findByText('1 item added.');
  await screen.findByText('2,500 t × ₺40');

  await press('Undo');
  await screen.findByText(/undone/i);
  expect((await owner.get(`/work-items?project_id=${project.id}`)).items).toEqual([]);
});

describe.each(Object.entries({ en, tr }))('in %s', (language, texts) => {
  afterEach(() => act(() => usePreferences.setState({ language: 'en' })));

  test.each(['people', 'items'])('%s are saved as their sheets mean them', async (kind) => {
    const owner = await signUp();
    const project = await owner.addProject();
    usePreferences.setState({ language });
    await openApp(owner, kind === 'people' ? '/staff' : `/projects/${project.id}`);
    const sheets = pastedSheets.filter(({ of }) => of === kind);
    for (const { text, answer, saved } of sheets) {
      await press(texts.paste.title);
      await type(texts.paste.rows, text);
      if (answer) await press(answer[language], 'checkbox');
      await press(texts.common.save);
      await waitFor(() => expect(screen.queryByLabelText(texts.paste.rows)).not.toBeOnTheScreen());
      await screen.findAllByText(saved[0].name ?? saved[0].description);
    }
    const { items } = await owner.get(kind === 'people' ? '/staff' : `/work-items?project_id=${project.id}`);
    expect(items).toMatchObject(sheets.flatMap(({ saved }) => saved));
  });
});
