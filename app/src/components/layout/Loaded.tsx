import type {ReactNode} from 'react';
import {Card} from './Card';
import {ErrorState} from './ErrorState';
import type {LoadState} from './loadState';
import {Skeleton} from './Skeleton';

interface Props<Data> {
  query: LoadState & {data: Data | undefined};
  /** Puts the skeleton or the error in a card, for use straight on a screen. */
  card?: boolean;
  rows?: number;
  children: (data: Data) => ReactNode;
}

/** Draws the data, however stale, and otherwise a skeleton or an error. */
export function Loaded<Data>({
  query,
  card,
  rows,
  children,
}: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);

  const status = query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton rows={rows} />
  );
  return card ? <Card>{status}</Card> : status;
}
