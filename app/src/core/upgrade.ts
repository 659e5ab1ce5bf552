/** Makes what one version stored into what the next one stores. A released step never changes. */
export type Upgrade<Stored> = (stored: Stored) => Stored;

/** Version 1 had no step before it. */
export const versionAfter = (steps: readonly unknown[]): number =>
  steps.length + 1;

/** What was stored, as this build stores it. Undefined if a newer build wrote it. */
export function upgraded<Stored extends {version: number}>(
  stored: Stored,
  steps: readonly Upgrade<Stored>[],
): Stored | undefined {
  const version = versionAfter(steps);
  if (!(stored.version <= version)) return undefined;
  return {
    ...steps.slice(stored.version - 1).reduce((old, step) => step(old), stored),
    version,
  };
}
