import { absolute, type Money } from '@timesheet/domain/money/decimal';
import { readTypedNumber } from '@timesheet/domain/money/typed-number';
import { languages } from '@timesheet/domain/text/language';
import sql, { join, type Sql } from 'sql-template-tag';
import { hasWords } from '../db/search';

/** Every amount that the text could mean, in either language and without its sign. */
const amountsIn = (text: string): Money[] =>
  languages
    .map((language) => readTypedNumber(text, 'money', language))
    .flatMap((read) => ('value' in read ? [read.value] : 'readings' in read ? read.readings : []))
    .map(absolute);

const isAmount = (text: string): Sql => sql`abs(amount) = any (${amountsIn(text)}::numeric[])`;

const projectName = sql`(select jsonb_object_agg(id, name) from taken_projects) ->> project_id::text`;

const lineText = sql`(description || ' ' || coalesce(named, '') || ' ' || coalesce(${projectName}, ''))`;

/** A line that has each word in its text or as its amount. An amount may also have spaces in it: `1 250 TL`. */
export function matchesSearch(search: string): Sql {
  const words = [...new Set(search.split(/\s+/))];
  const numbers = words.filter((word) => amountsIn(word).length > 0);
  const each = [
    ...numbers.map((number) => sql`(${isAmount(number)} or ${hasWords(lineText, number)})`),
    hasWords(lineText, words.filter((word) => !numbers.includes(word)).join(' ')),
  ];
  return sql`(${isAmount(search)} or ${join(each, ' and ')})`;
}
