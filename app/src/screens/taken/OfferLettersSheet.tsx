import { offerLetterRoutes, type OfferLetter, type Project } from '@timesheet/domain/taken/contract';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/layout/Stack';
import { LoadState } from '@/components/Loaded';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { useExport } from '@/documents/useExport';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import { NewOfferLetterSheet } from './NewOfferLetterSheet';
import { offerDocument } from './offer-document';

function IssuedLetter({ letter }: { letter: OfferLetter }): ReactElement {
  const locale = useLocale().brief;
  const { t, day, money } = locale;
  const { run, busyWith, canExport, nameSheet } = useExport();
  return (
    <Row>
      <Column grow gap="none">
        <Text variant="strong">{joinFacts(letter.number, money(letter.total))}</Text>
        <Text variant="caption" color="muted">
          {day(letter.date)} – {day(letter.valid_until)}
        </Text>
      </Column>
      {canExport &&
        (['pdf', 'xlsx'] as const).map((format) => (
          <Chip
            key={format}
            tone="orange"
            label={t(`documents.${format}`)}
            accessibleName={`${t(`documents.${format}`)}: ${letter.number}`}
            disabled={busyWith !== undefined}
            onPress={() => run(format, (_, companyName) => offerDocument(locale, letter, companyName))}
          />
        ))}
      {nameSheet}
    </Row>
  );
}

interface Props {
  project: Project;
  hasItems: boolean;
  onClose(): void;
}

/** Issuing takes a number. Exporting, however often, does not. */
export function OfferLettersSheet({ project, hasItems, onClose }: Props): ReactElement {
  const { t } = useLocale();
  const canIssue = useCan(offerLetterRoutes.create.access);
  const letters = useAll(call(offerLetterRoutes.list, { query: { project_id: project.id } }));
  const [isIssuing, setIsIssuing] = useState(false);
  const [latest] = letters.data ?? [];

  return (
    <Sheet
      title={t('offers.letters')}
      onClose={onClose}
      footer={
        canIssue &&
        hasItems &&
        letters.data && (
          <Button
            look={latest ? 'tinted' : 'solid'}
            icon="add"
            label={t('offers.new')}
            onPress={() => setIsIssuing(true)}
          />
        )
      }
    >
      <LoadState query={letters} />
      {letters.data?.map((letter) => (
        <IssuedLetter key={letter.id} letter={letter} />
      ))}
      {letters.data && !latest && (
        <EmptyState
          icon="document-text-outline"
          tone="orange"
          message={t(canIssue && !hasItems ? 'errors.no_work_items' : 'offers.none')}
        />
      )}
      {isIssuing && (
        <NewOfferLetterSheet
          project={project}
          terms={latest?.terms ?? ''}
          isFirst={!latest}
          onClose={() => setIsIssuing(false)}
        />
      )}
    </Sheet>
  );
}
