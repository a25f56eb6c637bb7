import { fails, money } from '../api/fields';
import { newWorkItem, type NewWorkItem } from '../taken/contract';
import { lineTotal } from '../taken/rules';
import type { ListKind } from './list';

export type ItemField = 'description' | 'unit' | 'quantity' | 'unit_price' | 'total';

const totalOf = ({ quantity, unit_price }: NewWorkItem): string => lineTotal(quantity, unit_price);

export const itemList: ListKind<ItemField, NewWorkItem> = {
  columns: {
    description: {
      type: 'text',
      required: true,
      headings: `işin tanımı, iş tanımı, işin adı, işin cinsi, iş kalemi, iş kalemi adı, iş kaleminin adı,
        iş kaleminin adı ve kısa açıklaması, imalatın cinsi, imalatın adı, imalatın tanımı, imalat adı, imalat tanımı,
        imalat cinsi, imalat, yapılacak iş, yapılan iş, yapılacak işin cinsi, poz tanımı, poz adı, poz açıklaması, tanım,
        tanımı, malzeme adı, malzemenin cinsi, ürün adı, cinsi, description, item description, work description,
        description of work, description of works, desc, descr, particulars, work item, item name, açıklama, açıklaması,
        malzeme, ürün, hizmet, kalem, iş, work, works, task, scope, material, product, service, details, name, adı, item`,
    },
    unit: {
      type: 'text',
      headings: 'birim, birimi, ölçü birimi, ölçü, brm, br, unit, unit of measure, uom, um, units',
    },
    quantity: {
      type: 'quantity',
      required: true,
      headings: `miktar, miktarı, mik, mikt, metraj, metrajı, keşif miktarı, toplam miktar, quantity, qty, qnty, quant, quan,
        total quantity, adet, adedi`,
    },
    unit_price: {
      type: 'money',
      required: true,
      headings: `toplam birim fiyat, teklif birim fiyatı, teklif edilen birim fiyat, birim fiyat, birim fiyatı, b fiyat,
        b fiyatı, br fiyat, br fiyatı, brm fiyat, brm fiyatı, birim f, birim fyt, bf, unit price, unit rate, price per unit,
        price unit, u price, up, rate, fiyat, fiyatı, price, unit cost`,
    },
    total: {
      type: 'money',
      isCheck: true,
      headings: `tutar, tutarı, toplam tutar, toplam tutarı, toplam fiyat, toplam, line total, total price, total amount,
        total cost, total, amount, amt`,
    },
  },
  label: 'description',
  // A formula leaves a zero beside a section's heading.
  isEntry: ({ unit, quantity, unit_price, total = '' }) => !!(unit ?? quantity ?? unit_price) || /[1-9]/.test(total),
  isCertain: ({ unit, quantity, unit_price }) => !!quantity && !!(unit ?? unit_price),
  rowOf: ({ description, unit = '', quantity, unit_price }) => ({ description, unit, quantity, unit_price }),
  schema: newWorkItem.refine((item) => money.safeParse(totalOf(item)).success, {
    ...fails('amount_too_large', 'unit_price'),
    when: ({ issues }) => issues.length === 0,
  }),
  nameOf: ({ description }) => description,
  sums: [['total', totalOf]],
};
