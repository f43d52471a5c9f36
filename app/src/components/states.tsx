import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../constants/theme';
import { describeError, t } from '../i18n';
import { Button } from './Button';
import { IconBubble, type IconName } from './Icon';
import { Column } from './layout';
import { Notice } from './Notice';
import { Text } from './Text';

type EmptyProps = { icon: IconName; title: string; message?: string; children?: ReactNode };

/** Says what is missing and what to do next. `children` are its buttons. */
export const EmptyState = ({ icon, title, message, children }: EmptyProps): ReactElement => (
  <Column center style={styles.state}>
    <IconBubble name={icon} color="secondary" size={36} />
    <Text variant="heading" center>
      {title}
    </Text>
    {!!message && (
      <Text color="secondary" center>
        {message}
      </Text>
    )}
    {children}
  </Column>
);

export const ErrorState = ({ message, onRetry }: { message: string; onRetry?: () => unknown }): ReactElement => (
  <Column role="alert">
    <EmptyState icon="alert-circle-outline" title={message}>
      {onRetry && <Button tone="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </EmptyState>
  </Column>
);

export const Loading = ({ label }: { label?: string }): ReactElement => (
  <Column center style={styles.state}>
    <ActivityIndicator size="large" color={colors.action} aria-label={label ?? t('common.loading')} />
    {!!label && (
      <Text color="secondary" center>
        {label}
      </Text>
    )}
  </Column>
);

type QueryProps<Data> = { query: UseQueryResult<Data, unknown>; children: (data: Data) => ReactNode };

/** The loading, offline and error states of a query. Data already fetched stays, under a warning, unless access is gone. */
export const QueryView = <Data,>({ query, children }: QueryProps<Data>): ReactElement => {
  const failure = query.isError ? describeError(query.error) : undefined;
  const problem = query.isPaused ? t('errors.offline') : failure;
  if (failure === t('errors.noAccess')) return <EmptyState icon="lock-outline" title={failure} />;
  if (query.data === undefined)
    return problem ? <ErrorState message={problem} onRetry={() => void query.refetch()} /> : <Loading />;
  return (
    <>
      {failure && (
        <Notice
          tone="middling"
          message={failure}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
      {children(query.data)}
    </>
  );
};

const styles = StyleSheet.create({
  state: { paddingVertical: space.xl, paddingHorizontal: space.sm },
});
