import { sum, zero } from '@timesheet/domain/money/decimal';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card, SectionTitle } from '@/components/Card';
import { decimalIn } from '@/components/form/NumberInput';
import { SaveBar } from '@/components/form/SaveBar';
import { TextField } from '@/components/form/TextField';
import { Blocks, Screen, useScreenScrolling } from '@/components/layout/Screen';
import { space } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import type { ScreenProps } from '@/navigation/routes';
import { PlaceFields } from './PlaceFields';
import { TermsFields } from './TermsFields';
import { useAssignForm, type AssignForm } from './useAssignForm';
import { WorkItemChoices } from './WorkItemChoices';

export function AssignScreen({ route }: ScreenProps<'Assign'>): ReactElement {
  const { t } = useLocale();
  const assign = useAssignForm(route.params);
  const { form, projectId, ticked, typed } = assign;
  useDiscardGuard(form.hasUnsavedInput, form.saver);

  return (
    <Screen title={t('given.assign')} footer={<AssignBar form={form} />}>
      <FormScroll form={form}>
        <Card style={styles.fields}>
          <PlaceFields form={form} />
        </Card>
        {!!projectId && <WorkItemChoices key={projectId} assign={assign} />}
        {typed.length > 0 && <SectionTitle title={t(projectId ? 'given.otherJobs' : 'given.jobs')} />}
        {typed.map(({ key, index }, place) => (
          <Card key={key} style={styles.fields} role="group" aria-label={t('given.jobNumber', { number: place + 1 })}>
            <TextField form={form} name={`jobs.${index}.description`} kind="long" label={t('given.job')} />
            <TermsFields form={form} prefix={`jobs.${index}.`} />
            {ticked.size + typed.length > 1 && (
              <Button
                look="plain"
                tone="red"
                icon="close"
                label={t('given.removeJob')}
                onPress={() => assign.remove(index)}
              />
            )}
          </Card>
        ))}
        <Button look="tinted" icon="add" label={t('given.typeJob')} onPress={assign.addTyped} />
      </FormScroll>
    </Screen>
  );
}

/** A wrong amount takes the focus, but the pickers cannot, and a long list would hide their errors. */
function FormScroll({ form, children }: Pick<AssignForm, 'form'> & { children: ReactNode }): ReactElement {
  const view = useRef<ScrollView>(null);
  const { error } = form.saver;
  useEffect(() => {
    if (Object.keys(error?.fields ?? {}).some((path) => !path.startsWith('jobs'))) view.current?.scrollTo({ y: 0 });
  }, [error]);
  return (
    <ScrollView ref={view} {...useScreenScrolling()}>
      <Blocks>{children}</Blocks>
    </ScrollView>
  );
}

/** Watches the amounts by itself, so that typing one does not redraw the list. */
function AssignBar({ form }: Pick<AssignForm, 'form'>): ReactElement {
  const { t, money } = useLocale();
  const jobs = useWatch({ control: form.control, name: 'jobs' });
  const total = sum(jobs.map((job) => decimalIn(job.agreed_amount) ?? zero));
  const count = jobs.filter((job) => job.description).length;
  return <SaveBar form={form} summary={{ title: money(total), caption: t('given.jobCount', { count }) }} />;
}

const styles = StyleSheet.create({ fields: { gap: space.m - space.xs } });
