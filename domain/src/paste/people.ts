import { absolute, subtract, zero, type Money } from '../money/decimal';
import { newPerson, type NewPerson } from '../staff/contract';
import type { Cells, ListKind } from './list';
import { rateOf } from './rate';
import { withRemarks } from './remarks';
import { proposeWages } from './wage-columns';

export type PersonField =
  | 'name'
  | 'surname'
  | 'daily_wage'
  | 'start_date'
  | 'end_date'
  | 'opening_balance'
  | 'debt'
  | 'phone'
  | 'iban'
  | 'active'
  | 'days'
  | 'total';

const balanceOf = ({ opening_balance, debt }: Cells<PersonField>): Money | undefined =>
  // Some sheets write the debit side with a minus.
  debt ? subtract(opening_balance ?? zero, absolute(debt)) : opening_balance;

export const peopleList: ListKind<PersonField, NewPerson> = {
  columns: {
    name: {
      type: 'text',
      headings: `ad soyad, adı soyadı, adı ve soyadı, ad ve soyad, ad soyadı, adı soyad, isim soyisim, isim soyad,
        personel adı soyadı, personel ad soyad, personelin adı soyadı, işçi adı soyadı, işçinin adı soyadı,
        çalışan adı soyadı, soyadı adı, full name, name surname, name and surname, employee name, worker name, staff name,
        personel adı, işçi adı, çalışan adı, first name, given name, forename, name, names, isim, ismi, adı, ad,
        personel, işçi, çalışan, eleman, kişi, employee, worker, person, staff, staff member, labourer`,
    },
    surname: { type: 'text', headings: 'soyadı, soyad, soyisim, soyismi, surname, last name, family name' },
    daily_wage: {
      type: 'money',
      // A salary is by the month, so it is not among these.
      headings: `günlük yevmiye, yevmiye ücreti, günlük ücret, günlük ücreti, gün ücreti, günl ücret, yevmiye, yevmiyesi,
        net yevmiye, yevmiye tutarı, gündelik, gündeliği, yövmiye, yevm, yev, daily wage, daily wages, daily rate,
        day rate, day wage, daily pay, wage per day, rate per day, pay per day, wage day, rate day, per day, günlük, daily,
        ücret, ücreti, wage, wages, rate`,
    },
    start_date: {
      type: 'day',
      headings: `işe giriş, işe giriş tarihi, işe giriş tar, işe giriş trh, giriş tarihi, giriş tar, giriş trh, işe başlama,
        işe başlama tarihi, başlama tarihi, başlangıç tarihi, baş tarihi, baş tar, işbaşı, işbaşı tarihi, başlama, başlangıç,
        giriş, start date, starting date, date started, hire date, date hired, date of hire, joining date, date joined,
        join date, start, started, starts, hired, joined, since, tarih, date`,
    },
    end_date: {
      type: 'day',
      headings: `işten çıkış, işten çıkış tarihi, işten çıkış tar, çıkış tarihi, çıkış tar, çıkış trh, ayrılış tarihi,
        ayrılma tarihi, işten ayrılış, işten ayrılış tarihi, işten ayrılma tarihi, ayrıldığı tarih, bitiş tarihi, ayrılış,
        çıkış, bitiş, leaving date, date left, end date, termination date, last day, left on, left`,
    },
    opening_balance: {
      type: 'money',
      headings: `devir, devreden, devir bakiyesi, devreden bakiye, devir tutarı, açılış bakiyesi, açılış, önceki bakiye,
        opening balance, opening bal, opening, brought forward, balance brought forward, carried over, bf, balance bf,
        bakiye, kalan alacak, kalan, alacak, alacağı, balance, bal, owed, credit, cr`,
    },
    debt: { type: 'money', headings: 'borç, borcu, debit, dr, avans, ödenen, advance, advances, paid' },
    phone: {
      type: 'text',
      headings: `cep telefonu, cep tel, cep, cep no, gsm, gsm no, telefon, telefonu, telefon no, telefon numarası, tel, tel no,
        mobile, mobile phone, mobile no, mobile number, mob, cell, phone, phone no, phone number, telephone`,
      looksLike: /^(\+90 ?|\(?0) ?\(?5[\d ()-]{9,}$/,
    },
    iban: {
      type: 'text',
      headings: 'iban, iban no, iban numarası, iban number, banka iban, bank iban',
      looksLike: /^tr ?\d\d[\d ]{20,}$/,
    },
    active: {
      type: 'yesOrNo',
      headings: 'aktif, aktif mi, aktif pasif, çalışma durumu, durum, durumu, active, status',
    },
    days: {
      type: 'quantity',
      isCheck: true,
      headings: 'gün, gün sayısı, çalıştığı gün, çalışılan gün, toplam gün, yevmiye sayısı, puantaj, days, days worked',
    },
    total: { type: 'money', isCheck: true, headings: 'tutar, tutarı, toplam, toplam tutar, hakediş, amount, total' },
  },
  label: 'name',
  product: { count: 'days', rate: 'daily_wage', amount: 'total' },
  isBill: false,
  propose: proposeWages,
  // A name alone may be a person whose wage is missing, so it is marked and not passed over.
  isEntry: ({ days: _days, total: _total, ...cells }) => Object.keys(cells).length > 0,
  isCertain: ({ start_date, phone, iban }) => !!(start_date ?? phone ?? iban),
  withRemarks,
  rowOf(values, today, columns) {
    const { name, surname, daily_wage, start_date, end_date, phone, iban, active } = values;
    // A start after the leaving date is a return.
    const hasLeft = !!end_date && end_date <= today && end_date >= (start_date ?? '');
    return {
      name: name && [name, surname].filter(Boolean).join(' ').replace(/\s+/g, ' '),
      daily_wage: columns.includes('daily_wage') ? daily_wage : (daily_wage ?? rateOf(values.total, values.days)),
      start_date: start_date || today,
      active: active !== 'no' && !hasLeft,
      opening_balance: balanceOf(values),
      phone,
      iban,
    };
  },
  schema: newPerson,
  nameOf: ({ name }) => name,
  isInactive: ({ active }) => !active,
  ibanOf: ({ iban }) => iban,
  sums: [
    { field: 'daily_wage', ofRow: ({ daily_wage }) => daily_wage, stated: ({ daily_wage }) => daily_wage },
    { field: 'opening_balance', ofRow: ({ opening_balance }) => opening_balance ?? zero, stated: balanceOf },
  ],
};
