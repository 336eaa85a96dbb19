import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import { registrationSchema } from '#api/accounts/auth/auth.schema.js';
import { createEmailUser } from '#api/accounts/auth/passwords.service.js';
import { parseInput } from '#http/parse-input.js';
import type { StorageContext } from '#storage.js';

async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) {
    return promptPassword({ message: 'Password', mask: true });
  }
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

export async function createOperator(context: StorageContext, email: string): Promise<void> {
  const registration = parseInput(registrationSchema, {
    email,
    password: await readPassword(),
    displayName: 'Wislet',
  });
  await createEmailUser(context, 'operator', registration);
  console.log(`Created operator ${registration.email}.`);
}
