import { projectRoutes } from '@timesheet/domain/taken/contract';
import type { PickerProps } from '@/components/overlays/PickerSheet';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { ProjectSheet } from './ProjectSheet';

/** Lets a project picker make one on the spot, for those who may. */
export function useProjectAdder(): PickerProps<string | null>['add'] {
  const { t } = useLocale();
  return (
    useCan(projectRoutes.create.access) && {
      label: t('taken.addProject'),
      sheet: (done) => <ProjectSheet onClose={(saved) => done(saved?.id)} />,
    }
  );
}
