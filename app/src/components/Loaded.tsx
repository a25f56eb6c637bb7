import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import type { Loadable } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

/** What stands in for data that is not there, or warns that the data on screen could not be refreshed. */
export function LoadState({ query }: { query: Loadable<unknown> }): ReactElement | null {
  const { t, problem } = useLocale();
  const isOnline = useOnline();
  const error = isOnline && query.error && !query.isLoading && query.error;
  const retry = { label: t('common.retry'), onPress: query.reload };

  if (query.data !== undefined) {
    if (!error) return null;
    return (
      <Notice kind="warning" message={t('common.notRefreshed')}>
        <Button look="plain" tone="orange" {...retry} />
      </Notice>
    );
  }
  if (!isOnline)
    return <EmptyState icon="cloud-offline-outline" tone="orange" message={t('common.notLoadedOffline')} />;
  if (error) {
    const message = error.code === 'no_answer' || error.code === 'timeout' ? t('common.notLoaded') : problem(error);
    return <EmptyState icon="alert-circle-outline" tone="red" message={message} action={retry} />;
  }
  return <Spinner style={styles.spinner} />;
}

/** Draws its children once the data is there, and the loading, offline or error state until then. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}): ReactElement {
  return (
    <>
      <LoadState query={query} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { paddingVertical: space.xxl } });
