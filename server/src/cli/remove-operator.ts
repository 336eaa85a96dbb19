import { deleteUserSessions } from '#api/accounts/auth/sessions.repository.js';
import { deleteSecondFactor } from '#api/accounts/second-factors/second-factors.repository.js';
import { demoteOperator } from '#api/accounts/users/users.repository.js';
import type { StorageContext } from '#storage.js';

/** The account stays, as a shopper's, so the audit log still names it. */
export function removeOperator({ database }: StorageContext, email: string): void {
  database.runTransaction(() => {
    const userId = demoteOperator(database, email.trim().toLowerCase());
    if (userId === undefined) {
      throw new Error(`no operator has the email ${email}`);
    }
    deleteSecondFactor(database, userId);
    deleteUserSessions(database, userId);
  });
  console.log(`Removed operator ${email}.`);
}
