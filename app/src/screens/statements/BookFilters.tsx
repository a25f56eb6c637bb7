import { expenseCategories, movementKinds } from '@timesheet/domain/cash/rules';
import type { ReactElement } from 'react';
import { PeriodFilter } from '@/components/PeriodFilter';
import { PickerChip } from '@/components/PickerChip';
import { useLocale } from '@/hooks/useLocale';
import { useProjectOptions } from '@/hooks/useProjects';
import type { Summary } from './useSummary';

export function BookFilters({
  summary: { when, kind, category, project, choose },
}: {
  summary: Summary;
}): ReactElement {
  const { t } = useLocale();
  const projects = useProjectOptions(t('common.allProjects'));
  return (
    <PeriodFilter when={when} onChange={(chosen) => choose({ when: chosen })}>
      <PickerChip
        title={t('statement.kind')}
        options={[
          { value: null, label: t('statement.allKinds') },
          ...movementKinds.map((value) => ({ value, label: t(`movementKinds.${value}`) })),
        ]}
        value={kind ?? null}
        onPick={(picked) => choose({ kind: picked ?? undefined, category: undefined })}
      />
      {kind === 'other_expense' && (
        <PickerChip
          title={t('cash.category')}
          options={[
            { value: null, label: t('cash.allCategories') },
            ...expenseCategories.map((value) => ({ value, label: t(`cash.categories.${value}`) })),
          ]}
          value={category ?? null}
          onPick={(picked) => choose({ category: picked ?? undefined })}
        />
      )}
      {projects.length > 1 && (
        <PickerChip
          title={t('common.project')}
          options={projects}
          value={project?.id ?? null}
          onPick={(id) =>
            choose({ project: id ? { id, name: projects.find(({ value }) => value === id)?.label ?? '' } : undefined })
          }
        />
      )}
    </PeriodFilter>
  );
}
