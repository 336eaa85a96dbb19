import { deleteUserSessions } from '#api/accounts/auth/sessions.repository.js';
import { deleteSecondFactor } from '#api/accounts/second-factors/second-factors.repository.js';
import { findCredentialsByEmail, getUser } from '#api/accounts/users/users.repository.js';
import type { StorageContext } from '#storage.js';

export function resetSecondFactor({ database }: StorageContext, email: string): void {
  database.runTransaction(() => {
    const userId = findCredentialsByEmail(database, email.trim().toLowerCase())?.userId;
    if (userId === undefined || getUser(database, userId).role !== 'operator') {
      throw new Error(`no operator has the email ${email}`);
    }
    deleteSecondFactor(database, userId);
    deleteUserSessions(database, userId);
  });
  console.log(`Reset the second factor of ${email}. The console asks for a new one at the next sign-in.`);
}
