import { labelsNamedBy } from '@timesheet/domain/cash/label-words';
import { absolute, type Money } from '@timesheet/domain/money/decimal';
import { readTypedNumber } from '@timesheet/domain/money/typed-number';
import { languages } from '@timesheet/domain/text/language';
import sql, { join, type Sql } from 'sql-template-tag';
import { hasWords } from '../db/search';

const isWhole = (amount: Money): boolean => amount.endsWith('.00');

/** Every amount that the text could mean, in either language and without its sign. */
const amountsIn = (text: string): Money[] =>
  languages
    .map((language) => readTypedNumber(text, 'money', language))
    .flatMap((read) => ('value' in read ? [read.value] : 'readings' in read ? read.readings : []))
    .map(absolute);

/** A whole number also finds the amounts that have kuruş besides. */
function amountTests(text: string): Sql[] {
  const amounts = amountsIn(text);
  const [whole, exact] = [amounts.filter(isWhole), amounts.filter((amount) => !isWhole(amount))];
  return [
    ...(whole.length > 0 ? [sql`trunc(abs(amount)) = any (${whole}::numeric[])`] : []),
    ...(exact.length > 0 ? [sql`abs(amount) = any (${exact}::numeric[])`] : []),
  ];
}

function labelTests(word: string): Sql[] {
  const { kinds, categories, advance } = labelsNamedBy(word);
  return [
    ...(kinds.length > 0 ? [sql`kind = any (${kinds}::text[])`] : []),
    ...(categories.length > 0
      ? [sql`kind = 'other_expense' and facts ->> 'category' = any (${categories}::text[])`]
      : []),
    ...(advance ? [sql`party_id is not null and facts ->> 'advance' = 'true'`] : []),
  ];
}

/** Names are matched once, which is quicker than looking up each line's. */
const textTests = (word: string): Sql[] => [
  sql`party_id in (select id from party_names() where ${hasWords(sql`name`, word)})`,
  sql`project_id in (select id from taken_projects where ${hasWords(sql`name`, word)})`,
  hasWords(sql`description`, word),
  hasWords(sql`named`, word),
];

/** `is true` drops a line at the first word that it lacks, where a null would have every other word tried too. */
const hasWord = (word: string): Sql =>
  sql`(${join([...amountTests(word), ...labelTests(word), ...textTests(word)], ' or ')}) is true`;

/** A line that has each word in its text or labels, or as its amount. An amount may also have spaces in it: `1 250 TL`. */
export function matchesSearch(search: string): Sql {
  const words = [...new Set(search.split(/\s+/))];
  const asOneAmount = words[0] === search ? [] : amountTests(search);
  return sql`(${join([...asOneAmount, join(words.map(hasWord), ' and ')], ' or ')})`;
}
