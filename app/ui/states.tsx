import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getUserMessage, NetworkError } from '../platform/api/errors';
import { type Action, Button } from './button';
import { Card } from './card';
import { Icon, type IconSource } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createStyles } from './theme';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  /** What to do next. */
  message: string;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column align="center" style={styles.empty}>
      <View style={styles.iconCircle}>
        <Icon source={icon} size={28} color="primary" />
      </View>
      <Text variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
      {action && <Button {...action} />}
    </Column>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const action = { label: 'Tentar de novo', onPress: onRetry };
  return error instanceof NetworkError ? (
    <EmptyState
      icon={CloudOff}
      title={error.userMessage}
      message="Confira sua internet e tente de novo."
      action={action}
    />
  ) : (
    <EmptyState
      icon={CircleAlert}
      title="Não foi possível carregar"
      message={getUserMessage(error)}
      action={action}
    />
  );
}

const SKELETON_LINE_WIDTHS = ['85%', '60%', '35%'] as const;

export function Skeleton({
  cardCount = 3,
}: {
  cardCount?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Carregando">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {SKELETON_LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.skeletonLine, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & {
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or its loading, failed or offline state. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <Skeleton />;
}

const useStyles = createStyles((colors) => ({
  empty: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    paddingVertical: 40,
    paddingHorizontal: 16,
  },
  iconCircle: {
    padding: 18,
    borderRadius: 32,
    backgroundColor: colors.primarySoft,
  },
  skeletonLine: { height: 16, borderRadius: 8, backgroundColor: colors.inset },
}));
