import fc from 'fast-check';
import { expect, test } from 'vitest';
import { payable } from './payable';

const owed = (balance, due?) => ({ balance, due });

test.each([
  ['the balance', { party: owed('1000.00') }, '1000.00', '1000.00'],
  ['nothing to someone who is paid ahead', { party: owed('-300.00') }, '0.00', '0.00'],
  ['no more than the named work', { party: owed('2500.00'), work: owed('1000.00') }, '1000.00', '1000.00'],
  ['no more than the party', { party: owed('1500.00'), work: owed('3000.00') }, '1500.00', '1500.00'],
  ['the rest of an offer', { party: owed('-100.00'), expected: '900.00' }, '900.00', '900.00'],
  [
    'what is due on measured work',
    { party: owed('91500.00', '5000.00'), work: owed('91500.00', '2200.00') },
    '91500.00',
    '2200.00',
  ],
  [
    'no more than is due to the party',
    { party: owed('900.00', '-50.00'), work: owed('900.00', '400.00') },
    '900.00',
    '0.00',
  ],
  ['what is due on account', { party: owed('900.00', '500.00'), dueOnAccount: '200.00' }, '900.00', '200.00'],
  ['back what was paid ahead', { party: owed('-300.00'), isBack: true }, '300.00', '300.00'],
  ['back what one job was overpaid', { party: owed('700.00'), work: owed('-50.00'), isBack: true }, '50.00', '50.00'],
  ['nothing back from someone who is owed', { party: owed('700.00'), isBack: true }, '0.00', '0.00'],
])('it offers %s', (_, payment, all, due) => {
  expect(payable({ isBack: false, ...payment })).toMatchObject({ all, due });
});

test('it says by how much an amount passes what is due, and what is owed', () => {
  const payment = { party: owed('1000.00', '400.00'), dueOnAccount: '400.00', isBack: false };
  expect(payable({ ...payment, amount: '400.00' })).toMatchObject({ pastDue: '0.00', pastAll: '0.00' });
  expect(payable({ ...payment, amount: '1200.50' })).toMatchObject({ pastDue: '800.50', pastAll: '200.50' });
});

test('it says by how much more comes back than was paid', () => {
  const payment = { party: { balance: '9000.00', paid: '6000.00' }, isBack: true, amount: '5000.00' };
  expect(payable(payment).pastAll).toBe('0.00');
  expect(payable({ ...payment, work: { balance: '2000.00', paid: '1000.00' } }).pastAll).toBe('4000.00');
});

test('an offered amount is never below zero, never pays anyone ahead, and gets no warning', () => {
  const money = fc.integer({ min: -5000, max: 5000 }).map((cents) => (cents / 100).toFixed(2));
  const debt = fc.record({ balance: money, due: fc.option(money) });
  const payments = fc.record({ party: debt, work: debt, dueOnAccount: money }, { requiredKeys: ['party'] });
  fc.assert(
    fc.property(payments, (given) => {
      const payment = { ...given, isBack: false };
      const { all, due } = payable(payment);
      expect(Number(due)).toBeGreaterThanOrEqual(0);
      expect(Number(all)).toBeGreaterThanOrEqual(Number(due));
      expect(Number(all)).toBeLessThanOrEqual(Math.max(Number(given.party.balance), 0));
      expect(payable({ ...payment, amount: due })).toMatchObject({ pastDue: '0.00', pastAll: '0.00' });
    }),
    { seed: 22 },
  );
});
