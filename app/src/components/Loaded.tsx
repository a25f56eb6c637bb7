import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import type { Loadable } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import type { ApiError } from '@/services/api-error';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useFailure } from './failures';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

/** What stands in for data that is not there, or warns that the data on screen could not be refreshed. */
export function LoadState({ query }: { query: Loadable<unknown> }): ReactElement | null {
  const isOnline = useOnline();
  const isMissing = query.data === undefined;
  const error = isOnline && query.error && !query.isLoading && query.error;
  if (error || (isMissing && !isOnline)) return <Failure {...{ error, isMissing }} onReload={query.reload} />;
  return isMissing ? <Spinner style={styles.spinner} /> : null;
}

interface FailureProps {
  /** Without one, the device is offline. */
  error: ApiError | false | null;
  isMissing: boolean;
  onReload(): void;
}

function Failure({ error, isMissing, onReload }: FailureProps): ReactElement | null {
  const { t, problem } = useLocale();
  const refusal = error && !error.mayPass ? (Object.values(error.fields)[0] ?? error.code) : undefined;
  const { tells, reloadAll } = useFailure(refusal ?? 'outage', isMissing ? 'gap' : 'data', onReload);
  if (!tells) return null;
  if (!error) return <EmptyState icon="cloud-offline-outline" tone="orange" message={t('common.notLoadedOffline')} />;

  const retry = !refusal && { label: t('common.retry'), onPress: reloadAll };
  const reason = problem({ code: refusal ?? error.code, params: error.params });
  if (!isMissing) {
    return (
      <Notice kind="warning" message={refusal ? reason : t('common.notRefreshed')}>
        {retry && <Button look="plain" tone="orange" {...retry} />}
      </Notice>
    );
  }
  const message = error.code === 'no_answer' || error.code === 'timeout' ? t('common.notLoaded') : reason;
  return <EmptyState icon="alert-circle-outline" tone="red" message={message} action={retry} />;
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
