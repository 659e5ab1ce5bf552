import type {Transaction} from '../../platform/database/database';
import {withdrawNotice} from '../notices/notify';

/** Call when a person's check-in is added or confirmed. */
export function photoAccessChanged(tx: Transaction, userId: string): void {
  tx.markStale({userIds: [userId]}, 'GET /me/photos', 'GET /tribes/:id/photos');
}

/** Call when a person's check-in is removed, so that no hint of that class's photos stays with them. */
export async function photoAccessEnded(
  tx: Transaction,
  userId: string,
  classId: string,
): Promise<void> {
  await withdrawNotice(tx, {userId, kind: 'photos_posted', subject: classId});
  photoAccessChanged(tx, userId);
}
