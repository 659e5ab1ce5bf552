import type {Transaction} from '../../platform/database/database';

/** Call when a person's check-in is added, removed or confirmed. */
export function photoAccessChanged(tx: Transaction, userId: string): void {
  tx.markStale({userIds: [userId]}, 'GET /me/photos', 'GET /tribes/:id/photos');
}
