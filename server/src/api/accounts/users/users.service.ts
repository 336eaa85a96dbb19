import { deleteClosedCases, findOpenCase } from '#api/trust/cases/cases.repository.js';
import { screenContent } from '#api/trust/cases/cases.service.js';
import type { CaseSubject } from '#api/trust/cases/moderation-case.js';
import { isReservedName, STAFF_LIKE_TERMS } from '#api/trust/screening/reserved-names.js';
import { findHold } from '#api/trust/screening/screening.js';
import { REMOVAL_HOLD } from '#api/trust/screening/screening.schema.js';
import { ApiError } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { getUser, setNameHidden, updateUser } from './users.repository.js';
import type { User, UserUpdate } from './users.schema.js';

/** Call it in the transaction that stores a shopper's new name, which it refuses or holds for review. */
export function screenDisplayName(
  context: StorageContext,
  userId: string,
  displayName: string,
  previousName = '',
): void {
  const { database } = context;
  database.assertInTransaction();
  if (isReservedName(displayName)) {
    throw new ApiError('name_reserved', 'displayName could be taken for Wislet or its staff');
  }
  const subject: CaseSubject = { kind: 'profile', contentId: userId, authorId: userId };
  // Those decisions were about another name, so their reporters can report this one.
  const wasReviewed = deleteClosedCases(database, subject) > 0;
  const followsRemoval =
    (wasReviewed && previousName === '') ||
    findOpenCase(database, subject)?.hold?.reason === 'earlier_removal';
  const hold = followsRemoval ? REMOVAL_HOLD : findHold(displayName.replace(/\d/g, ' '), STAFF_LIKE_TERMS);
  setNameHidden(database, userId, screenContent(context, subject, displayName, hold));
}

export function editUser(context: StorageContext, userId: string, update: UserUpdate): User {
  const { database } = context;
  return database.runTransaction(() => {
    const { role, displayName: storedName } = getUser(database, userId);
    const { displayName = storedName } = update;
    updateUser(database, userId, update);
    if (role === 'shopper' && displayName !== storedName) {
      screenDisplayName(context, userId, displayName, storedName);
    }
    return getUser(database, userId);
  });
}
