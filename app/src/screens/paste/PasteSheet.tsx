import type { Choices } from '@timesheet/domain/paste/choices';
import { readList, type Refusal } from '@timesheet/domain/paste/read-list';
import { mayExceedLimits } from '@timesheet/domain/paste/split';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Input } from '@/components/form/Input';
import { SaveBar } from '@/components/form/SaveBar';
import { Sheet } from '@/components/overlays/Sheet';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useSave } from '@/hooks/useSave';
import { joinFacts } from '@/utils/join-facts';
import { Preview } from './Preview';
import type { Target } from './target';
import { usePasteGuard } from './usePasteGuard';

interface Props<Field extends string, Row> {
  target: Target<Field, Row>;
  onClose(): void;
}

export function PasteSheet<Field extends string, Row>({ target, onClose }: Props<Field, Row>): ReactElement {
  const { t, money, language } = useLocale();
  const today = useToday();
  const saver = useSave();
  const { announce } = useAction();
  const [text, setText] = useState('');
  const [turnedDown, setTurnedDown] = useState<Refusal>();
  const [choices, setChoices] = useState<Choices<Field>>({});
  const ifDiscarded = useDiscardGuard(() => text.trim() !== '', saver);

  // Typing in a long list does not wait for it to be read again.
  const readText = useDeferredValue(text);
  const { kind, savedNames, savedIbans } = target;
  const read = useMemo(
    () => readList(readText, kind, { language, today, savedNames, savedIbans, choices }),
    [readText, kind, language, today, savedNames, savedIbans, choices],
  );
  const refusal = turnedDown ?? (typeof read === 'string' && read);
  const list = typeof read === 'object' && read.columns.length > 0 ? read : undefined;
  const toSave = text === readText && !refusal ? list?.toSave : undefined;
  const counted = (count: number): string => t(`paste.count.${target.name}`, { count });

  // The box itself would freeze on such a text, so it keeps what it had.
  function refuses(next: string): boolean {
    const tried = mayExceedLimits(next) && readList(next, kind, { language, today });
    setTurnedDown(typeof tried === 'string' ? tried : undefined);
    return typeof tried === 'string';
  }
  usePasteGuard(refuses);

  function submit(): void {
    void saver.save(() => toSave && target.request(toSave), {
      input: [text, choices],
      title: counted(toSave?.length ?? 0),
      onSaved({ items, change_id }) {
        onClose();
        announce(t('paste.added', { what: counted(items.length) }), { change_id });
      },
    });
  }

  const [main] = list?.totals ?? [];
  const summary = list &&
    main && { title: money(main.total), caption: joinFacts(t(target.labels[main.field]), counted(list.count)) };
  return (
    <Sheet
      title={t('paste.title')}
      onClose={() => ifDiscarded(onClose)}
      footer={<SaveBar form={{ saver, submit }} disabled={!toSave} summary={summary} />}
    >
      <FieldFrame
        label={t('paste.rows')}
        hint={list ? undefined : t(`paste.hints.${target.name}`)}
        error={refusal ? t(`paste.refused.${refusal}`) : undefined}
      >
        <Input
          multiline
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          spellCheck={false}
          aria-label={t('paste.rows')}
          value={text}
          onChangeText={(next) => refuses(next) || setText(next)}
          error={!!refusal}
          style={styles.box}
        />
      </FieldFrame>
      {list && (
        <Preview
          {...{ target, list, choices }}
          onChoose={(name, more) => setChoices((former) => ({ ...former, [name]: { ...former[name], ...more } }))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ box: { height: 128 } });
