import { writeTypedNumber } from '@timesheet/domain/money/typed-number';
import type { Choices } from '@timesheet/domain/paste/choices';
import type { PastedList } from '@timesheet/domain/paste/read-list';
import type { PastedRow } from '@timesheet/domain/paste/rows';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Column } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { joinFacts } from '@/utils/join-facts';
import { ColumnChoices } from './ColumnChoices';
import { PreviewRow } from './PreviewRow';
import type { Target } from './target';

interface Props<Field extends string, Row> {
  target: Target<Field, Row>;
  list: PastedList<Field, Row>;
  choices: Choices<Field>;
  onChoose<Name extends keyof Choices<Field>>(name: Name, more: Choices<Field>[Name]): void;
}

const firstShown = 20;

/** The start of a list that may hold thousands. */
function Some<Item>({ items, render }: { items: Item[]; render(item: Item): ReactElement }): ReactElement {
  const { t } = useLocale();
  const [shown, setShown] = useState(firstShown);
  const count = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(render)}
      {count > 0 && <Button look="plain" label={t('paste.more', { count })} onPress={() => setShown(shown + 100)} />}
    </>
  );
}

/** How a pasted table was understood, with all that can be changed about it. */
export function Preview<Field extends string, Row>(props: Props<Field, Row>): ReactElement {
  const { target, list, choices, onChoose } = props;
  const { t, money, day, language, currency } = useLocale();
  const kept = list.rows.filter(({ isLeftOut }) => !isLeftOut);
  const bad = kept.filter(({ isBad }) => isBad);
  const known = kept.filter(({ namesake }) => namesake === 'saved');
  const miscounted = kept.filter(({ otherTotal }) => otherTotal).length;
  const above = list.passedOver.filter(({ role }) => role === 'above').length;
  const foreign = list.currencies.filter((code) => code !== currency).join(', ');
  const warnings = [
    foreign && t('paste.otherCurrency', { other: foreign, own: currency }),
    miscounted > 0 && t('paste.otherTotals', { count: miscounted }),
    above > 0 && t('paste.above', { count: above }),
  ];
  const leaveOut = (rows: typeof kept): void =>
    onChoose('leftOut', Object.fromEntries(rows.map(({ key }) => [key, true])));

  // Marked rows come first, and one that is being mended stays there.
  const rankOf = ({ key, isBad, otherTotal }: PastedRow<Field, Row>): number =>
    isBad || choices.mended?.[key] ? 0 : otherTotal ? 1 : 2;
  const isWaiting = list.missing.length > 0 || list.questions.some(({ chosen }) => !chosen);

  return (
    <>
      {list.questions.map(({ about, text, readings, chosen }) => (
        <Notice key={about} kind={chosen ? 'info' : 'warning'} message={t(`paste.questions.${about}`, { text })}>
          {readings.map((reading) => (
            <Chip
              key={reading}
              label={about === 'day' ? day(reading) : writeTypedNumber(reading, 'quantity', language)}
              selected={reading === chosen}
              onPress={() => onChoose('answers', { [text]: reading })}
            />
          ))}
        </Notice>
      ))}
      {list.missing.length > 0 && (
        <Notice
          kind="warning"
          message={t('paste.missing', { fields: list.missing.map((field) => t(target.labels[field])).join(', ') })}
        />
      )}
      {!isWaiting && list.rows.length === 0 && <Notice kind="warning" message={t('paste.noRows')} />}
      {bad.length > 0 && (
        <Notice kind="error" message={t('paste.bad', { count: bad.length })}>
          <Button look="plain" tone="red" label={t('paste.leaveOut')} onPress={() => leaveOut(bad)} />
        </Notice>
      )}
      {known.length > 0 && (
        <Notice kind="warning" message={t('paste.known', { count: known.length })}>
          <Button look="plain" tone="orange" label={t('paste.leaveOutKnown')} onPress={() => leaveOut(known)} />
        </Notice>
      )}
      {warnings.map((message) => !!message && <Notice key={message} kind="warning" message={message} />)}
      {list.totals.map(({ field, total, own }) => {
        if (!own || isWaiting) return null;
        const figures = { what: t(target.labels[field]), total: money(total), own: money(own) };
        return own === total ? (
          <Notice key={field} kind="success" message={t('paste.agrees', figures)} />
        ) : (
          <Notice key={field} kind="warning" message={t('paste.differs', figures)} />
        );
      })}
      <ColumnChoices
        labels={target.labels}
        columns={list.columns}
        samples={list.samples}
        onChange={(columns) => onChoose('columns', { [list.key]: columns })}
      />
      <Column>
        <Some
          items={[...list.rows].sort((a, b) => rankOf(a) - rankOf(b))}
          render={(row) => (
            <PreviewRow
              key={row.key}
              target={target}
              pasted={row}
              mended={choices.mended?.[row.key] ?? {}}
              onMend={(cells) => onChoose('mended', { [row.key]: cells })}
              onKeep={(isKept) => onChoose('leftOut', { [row.key]: !isKept })}
            />
          )}
        />
      </Column>
      {list.passedOver.length > 0 && list.missing.length === 0 && (
        <Column gap="xs">
          <Text variant="label" color="muted" role="heading" aria-level={3}>
            {t('paste.passedOver')}
          </Text>
          <Some
            items={list.passedOver}
            render={({ line: { number, cells }, role }) => (
              <Text key={number} variant="caption" color="muted" numberOfLines={2}>
                {`${t('paste.row', { number })} (${t(`paste.roles.${role}`)}): ${joinFacts(...cells)}`}
              </Text>
            )}
          />
        </Column>
      )}
    </>
  );
}
