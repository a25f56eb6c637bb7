import type { Choices } from '@timesheet/domain/paste/choices';
import type { PassedOver, PastedList } from '@timesheet/domain/paste/read-list';
import type { PastedRow } from '@timesheet/domain/paste/rows';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { joinFacts } from '@/utils/join-facts';
import { ColumnChoices } from './ColumnChoices';
import { Findings } from './Findings';
import { PreviewRow } from './PreviewRow';
import { Questions } from './Questions';
import type { Target } from './target';

interface Props<Field extends string, Row> {
  target: Target<Field, Row>;
  list: PastedList<Field, Row>;
  choices: Choices<Field>;
  onChoose<Name extends keyof Choices<Field>>(name: Name, more: Choices<Field>[Name]): void;
}

const firstShown = 20;
const mostAtOnce = 100;

interface SomeProps<Item> {
  title?: string;
  items: Item[];
  first?: number;
  render(item: Item): ReactElement;
}

/** The start of a list that may hold thousands. */
function Some<Item>({ title, items, first = firstShown, render }: SomeProps<Item>): ReactElement | null {
  const { t } = useLocale();
  const [shown, setShown] = useState(first);
  const count = items.length - shown;
  if (items.length === 0) return null;
  return (
    <Column>
      {!!title && (
        <Text variant="label" color="muted" role="heading" aria-level={3}>
          {title}
        </Text>
      )}
      {items.slice(0, shown).map(render)}
      {count > 0 && (
        <Button look="plain" label={t('paste.more', { count })} onPress={() => setShown(shown + mostAtOnce)} />
      )}
    </Column>
  );
}

/** How a pasted table was understood, with all that can be changed about it. Whatever is in doubt comes first. */
export function Preview<Field extends string, Row>(props: Props<Field, Row>): ReactElement {
  const { target, list, choices, onChoose } = props;
  const { t } = useLocale();

  // A row that is being mended stays where it is.
  const rankOf = ({ key, isBad, dispute, marks }: PastedRow<Field, Row>): number =>
    isBad || choices.mended?.[key]
      ? 0
      : dispute
        ? 1
        : marks.some((mark) => mark !== 'lumpSum')
          ? 2
          : marks.length > 0
            ? 3
            : 4;
  const marked = list.rows.filter((row) => rankOf(row) < 4).sort((a, b) => rankOf(a) - rankOf(b));
  const plain = list.rows.filter((row) => rankOf(row) === 4);
  const doubtful = list.passedOver.filter(({ isDoubtful }) => isDoubtful);

  const renderRow = (row: PastedRow<Field, Row>): ReactElement => (
    <PreviewRow
      key={row.key}
      target={target}
      pasted={row}
      mended={choices.mended?.[row.key] ?? {}}
      onMend={(cells) => onChoose('mended', { [row.key]: cells })}
      onKeep={(isKept) => onChoose('leftOut', { [row.key]: !isKept })}
    />
  );
  const renderPassedOver = ({ line: { key, number, cells }, role }: PassedOver): ReactElement => (
    <CheckRow
      key={key}
      label={joinFacts(...cells)}
      caption={joinFacts(t('paste.row', { number }), t(`paste.roles.${role}`))}
      checked={false}
      onChange={() => onChoose('leftOut', { [key]: false })}
    />
  );

  return (
    <>
      <Questions
        labels={target.labels}
        questions={list.questions}
        onAnswer={(text, reading) => onChoose('answers', { [text]: reading })}
      />
      <Findings
        {...{ target, list }}
        onLeaveOut={(rows) => onChoose('leftOut', Object.fromEntries(rows.map(({ key }) => [key, true])))}
      />
      <Some items={marked} first={mostAtOnce} render={renderRow} />
      <Some title={t('paste.passedOver')} items={doubtful} first={mostAtOnce} render={renderPassedOver} />
      <ColumnChoices
        labels={target.labels}
        columns={list.columns}
        samples={list.samples}
        addedUp={target.kind.isBill ? target.kind.product.rate : undefined}
        onChange={(changed) => onChoose('columns', { [list.key]: { ...choices.columns?.[list.key], ...changed } })}
      />
      <Some items={plain} render={renderRow} />
      <Some
        title={t('paste.passedOver')}
        items={list.passedOver.filter(({ isDoubtful }) => !isDoubtful)}
        render={renderPassedOver}
      />
    </>
  );
}
