/** A new company with two accounts and one person, and short ways to read its books. */
export async function cashBooks(server) {
  const owner = await server.signUp();
  const kasa = await owner.addAccount({ opening_balance: '20000' });
  const bank = await owner.addAccount({ name: 'Bank', type: 'bank' });
  const ahmet = await owner.addStaff();
  const payment = {
    cash_account_id: kasa.id,
    kind: 'staff_payment',
    direction: 'out',
    ref_id: ahmet.id,
    amount: '500',
    date: owner.today,
  };
  const transfer = { from_account_id: kasa.id, to_account_id: bank.id, amount: '10000', date: owner.today };
  return {
    ...{ owner, kasa, bank, ahmet, payment, transfer },
    balanceOf: async (path, row) => (await owner.get(`${path}/${row.id}`)).balance,
    cash: async () => (await owner.get('/cash-accounts')).items.map(({ balance }) => balance),
    movements: async () => (await owner.get('/cash-movements')).items,
  };
}

export const pathOf = (movement) => `/cash-movements/${movement.id}`;
export const refused = (status, code, more = {}) => ({ status, body: { code, ...more } });
