import { projectRoutes, type Project } from '@timesheet/domain/taken/contract';
import { useState, type ReactNode } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useNavigate } from '@/navigation/useNavigate';
import { ProjectSheet } from './ProjectSheet';

/** The "Add project" action, for those who may, and its sheet. A new project opens, ready for its items. */
export function useAddProject(clientId?: string): [{ label: string; onPress(): void } | false, ReactNode] {
  const { t } = useLocale();
  const { open } = useNavigate();
  const [isAdding, setIsAdding] = useState(false);

  function close(added?: Project): void {
    setIsAdding(false);
    if (added) open('Project', { id: added.id });
  }

  return [
    useCan(projectRoutes.create.access) && { label: t('taken.addProject'), onPress: () => setIsAdding(true) },
    isAdding && <ProjectSheet clientId={clientId} onClose={close} />,
  ];
}
