import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { isConnectionError } from '@/lib/api/errors';
import { ErrorState, OfflineState } from './ErrorState';
import { layoutStyles } from './layoutStyles';
import { ListSkeleton } from './Skeleton';

interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Set inside a screen with `layout="fixed"`, where the placeholder needs its own margins and scrolling. */
  isFullScreen?: boolean;
  children: (data: Data) => ReactNode;
}

function QueryPlaceholder({
  query,
  skeleton,
}: {
  query: QueryState<unknown>;
  skeleton: ReactNode;
}): ReactNode {
  if (query.isPaused) return <OfflineState />;
  return query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : skeleton;
}

/** Shows a query's loading, offline or error state, else its data. Loaded data survives only a connection failure. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  isFullScreen,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined && (!query.error || isConnectionError(query.error))) {
    return children(query.data);
  }
  const placeholder = <QueryPlaceholder query={query} skeleton={skeleton} />;
  if (!isFullScreen) return placeholder;
  return (
    <ScrollView contentContainerStyle={[layoutStyles.listContent, layoutStyles.column]}>
      {placeholder}
    </ScrollView>
  );
}
