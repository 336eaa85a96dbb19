import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import { hash as hashPassword } from '@node-rs/argon2';
import { type Registration, registrationSchema } from '#api/accounts/auth/auth.schema.js';
import { createEmailUser } from '#api/accounts/auth/passwords.service.js';
import { deleteUserSessions } from '#api/accounts/auth/sessions.repository.js';
import { restoreOperator } from '#api/accounts/users/users.repository.js';
import { parseInput } from '#http/parse-input.js';
import type { StorageContext } from '#storage.js';

async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) {
    return promptPassword({ message: 'Password', mask: true });
  }
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

/** Returns whether email belonged to a removed operator. Sessions that it started as a shopper are ended. */
async function restoreRemovedOperator(
  { database }: StorageContext,
  { email, password, displayName }: Registration,
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return database.runTransaction(() => {
    const userId = restoreOperator(database, { email, displayName, passwordHash });
    if (userId !== undefined) {
      deleteUserSessions(database, userId);
    }
    return userId !== undefined;
  });
}

export async function createOperator(context: StorageContext, email: string): Promise<void> {
  const registration = parseInput(registrationSchema, {
    email,
    password: await readPassword(),
    displayName: 'Wislet',
  });
  if (await restoreRemovedOperator(context, registration)) {
    console.log(`Restored operator ${registration.email}.`);
    return;
  }
  await createEmailUser(context, 'operator', registration);
  console.log(`Created operator ${registration.email}.`);
}
