import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();

test('relations.ts has the columns of the database: `npm run relations` rewrites it', async () => {
  const lines = await server.asOwner(`
    select format('  %s: %s;', relname, string_agg(quote_literal(attname), ' | ' order by attnum)) as line
    from pg_class c join pg_attribute on attrelid = c.oid and attnum > 0 and not attisdropped
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'v') group by relname order by relname`);
  const text = [
    '// Written by `npm run relations`.',
    '',
    '/** The columns of each table and view. */',
    'export interface Relations {',
    ...lines.map(({ line }) => line),
    '}\n',
  ];
  await expect(text.join('\n')).toMatchFileSnapshot('relations.ts');
});
