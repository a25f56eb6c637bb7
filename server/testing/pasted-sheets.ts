/** In these samples a bar stands for a tab. */
const table = (...lines: string[]): string => lines.join('\n').replaceAll('|', '\t');

export interface PastedSheet {
  about: string;
  of: 'people' | 'items';
  text: string;
  /** The answer to its one question, in English and in Turkish. */
  answer?: { en: string; tr: string };
  saved: Record<string, unknown>[];
}

/** Lists as offices keep them, with what each must save in either language. For the browser and the phone presets. */
export const pastedSheets: PastedSheet[] = [
  {
    about: 'a count of days under "Yevmiye", debits, a leaver and a headcount',
    of: 'people',
    text: table(
      'NO|AD SOYAD|YEVMİYE|ÜCRET|TUTAR|BORÇ|ALACAK|ÇIKIŞ TARİHİ',
      '1|Naz Su|20,5|1.400|28.700||3.000,00|',
      '2|Veli Ak|18|1.650|29.700|1.250,00||30.06.2025',
      'TOPLAM|2 Kişi|38,5|3.050|58.400|1.250,00|3.000,00|',
    ),
    saved: [
      { name: 'Naz Su', daily_wage: '1400.00', balance: '3000.00', active: true },
      { name: 'Veli Ak', daily_wage: '1650.00', balance: '-1250.00', active: false },
    ],
  },
  {
    about: "a foreman's message",
    of: 'people',
    text: '1. Naz Su - 1400 TL\n2. Veli Ak 1.650,50',
    saved: [
      { name: 'Naz Su', daily_wage: '1400.00' },
      { name: 'Veli Ak', daily_wage: '1650.50' },
    ],
  },
  {
    about: 'material and labour under two rows of headings, with sections and a lump sum',
    of: 'items',
    text: table(
      'Sıra|İmalat|Birim|Miktar|Birim Fiyat||Tutar||',
      '||||Malzeme|İşçilik|Malzeme|İşçilik|Toplam',
      'A|ÇATI|||||||34.000,00',
      '1|Kiremit|m2|60|350,00|150,00|21.000,00|9.000,00|30.000,00',
      '2|Vinç (KDV dahil)|götürü||||||4.000,00',
      '|GENEL TOPLAM|||||21.000,00|9.000,00|34.000,00',
    ),
    saved: [
      { description: 'Kiremit', quantity: '60.000', unit_price: '500.00' },
      { description: 'Vinç (KDV dahil)', quantity: '1.000', unit_price: '4000.00' },
    ],
  },
  {
    about: 'a discount',
    of: 'items',
    text: table('Item|Qty|Rate|Disc. %|Amount', 'Screed|30|50.00|20|1,200.00', 'Tiles|10|100.00|20|800.00'),
    answer: { en: 'By the sheet: ₺2,000.00', tr: 'Tabloya göre: ₺2.000,00' },
    saved: [
      { description: 'Screed', unit_price: '40.00' },
      { description: 'Tiles', unit_price: '80.00' },
    ],
  },
];
