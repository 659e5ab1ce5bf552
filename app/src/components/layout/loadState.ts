/** The part of react-query's result that says why there is no data. */
export interface LoadState {
  error: unknown;
  refetch: () => unknown;
}
