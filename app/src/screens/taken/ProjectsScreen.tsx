import type { ReactElement } from 'react';
import { IconButton } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { useLocale } from '@/hooks/useLocale';
import { ProjectList } from './ProjectList';
import { useAddProject } from './useAddProject';

export function ProjectsScreen(): ReactElement {
  const { t } = useLocale();
  const [add, addSheet] = useAddProject();
  return (
    <Screen wide title={t('more.Projects')} actions={add && <IconButton icon="add" {...add} />}>
      <ProjectList add={add} />
      {addSheet}
    </Screen>
  );
}
