import type { OfferLetter } from '@timesheet/domain/taken/contract';
import type { Document, Fact } from '@/documents/document';
import type { Locale } from '@/utils/locale';

export function offerDocument({ t }: Locale, letter: OfferLetter, companyName: string): Document {
  const { client, terms } = letter;
  const facts: Fact[] = [
    { label: t('taken.client'), value: client.name },
    { label: t('common.phone'), value: client.phone },
    { label: t('taken.taxNumber'), value: client.tax_no },
    { label: t('common.project'), value: letter.project_name },
    { label: t('common.date'), value: letter.date, type: 'day' },
    { label: t('offers.validUntil'), value: letter.valid_until, type: 'day' },
  ];
  return {
    title: t('offers.letter'),
    subject: letter.number,
    facts: facts.filter((fact) => fact.value !== null),
    opening: t('offers.opening', { project: letter.project_name }),
    tables: [
      {
        name: t('offers.letter'),
        columns: [
          { title: t('offers.lineNumber'), type: 'number' },
          { title: t('common.description') },
          { title: t('taken.quantity'), type: 'number' },
          { title: t('taken.unit') },
          { title: t('taken.unitPrice'), type: 'money' },
          { title: t('taken.lineTotal'), type: 'money' },
        ],
        rows: letter.lines.map((line, index) => [
          index + 1,
          line.description,
          line.quantity,
          line.unit,
          line.unit_price,
          line.total,
        ]),
        totals: [null, t('common.total'), null, null, null, letter.total],
      },
    ],
    paragraphs: terms ? [{ title: t('offers.terms'), text: terms }] : [],
    signatures: [companyName, client.name],
  };
}
