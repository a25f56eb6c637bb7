import { zero } from '../money/decimal';
import { newPerson, type NewPerson } from '../staff/contract';
import type { ListKind } from './list';

export type PersonField =
  'name' | 'surname' | 'daily_wage' | 'start_date' | 'opening_balance' | 'phone' | 'iban' | 'active';

export const peopleList: ListKind<PersonField, NewPerson> = {
  columns: {
    name: {
      type: 'text',
      required: true,
      headings: `ad soyad, adı soyadı, adı ve soyadı, ad ve soyad, ad soyadı, adı soyad, isim soyisim, isim soyad,
        personel adı soyadı, personel ad soyad, personelin adı soyadı, işçi adı soyadı, işçinin adı soyadı,
        çalışan adı soyadı, soyadı adı, full name, name surname, name and surname, employee name, worker name, staff name,
        personel adı, işçi adı, çalışan adı, first name, given name, forename, name, names, isim, ismi, adı, ad,
        personel, işçi, çalışan, eleman, kişi, employee, worker, person, staff, staff member, labourer`,
    },
    surname: { type: 'text', headings: 'soyadı, soyad, soyisim, soyismi, surname, last name, family name' },
    daily_wage: {
      type: 'money',
      required: true,
      // A salary is by the month, so it is not among these. Beside "günlük ücret", "yevmiye" is a count of days.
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
    opening_balance: {
      type: 'money',
      headings: `devir, devreden, devir bakiyesi, devreden bakiye, devir tutarı, açılış bakiyesi, açılış, önceki bakiye,
        opening balance, opening bal, opening, brought forward, balance brought forward, carried over, bf, balance bf,
        bakiye, kalan alacak, alacak, alacağı, balance, bal, owed`,
    },
    phone: {
      type: 'text',
      headings: `cep telefonu, cep tel, cep, cep no, gsm, gsm no, telefon, telefonu, telefon no, telefon numarası, tel, tel no,
        mobile, mobile phone, mobile no, mobile number, mob, cell, phone, phone no, phone number, telephone`,
    },
    iban: { type: 'text', headings: 'iban, iban no, iban numarası, iban number, banka iban, bank iban' },
    active: {
      type: 'yesOrNo',
      headings: 'aktif, aktif mi, aktif pasif, çalışma durumu, durum, durumu, active, status',
    },
  },
  label: 'name',
  // A name alone may be a person whose wage is missing, so it is marked and not passed over.
  isEntry: (cells) => Object.keys(cells).length > 0,
  isCertain: ({ start_date, phone, iban }) => !!(start_date ?? phone ?? iban),
  rowOf: ({ name, surname, start_date, active, ...others }, today) => ({
    ...others,
    name: name && [name, surname].filter(Boolean).join(' ').replace(/\s+/g, ' '),
    start_date: start_date ?? today,
    active: active !== 'no',
  }),
  schema: newPerson,
  nameOf: ({ name }) => name,
  sums: [
    ['daily_wage', ({ daily_wage }) => daily_wage],
    ['opening_balance', ({ opening_balance }) => opening_balance ?? zero],
  ],
};
