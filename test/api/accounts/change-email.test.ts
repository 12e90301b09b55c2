import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSession, requestCode } from '@coached/domain/accounts/routes';
import { changeEmail } from '@coached/domain/accounts/security-routes';
import { newEmail, newPerson, type TestPerson } from '../../harness/people.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';

const server = await serverForFile();

async function moveTo({ api }: TestPerson, email: string) {
  await api.call(requestCode, { email });
  return api.call(changeEmail, {
    email,
    code: await server.mailbox.takeCode(email.toLowerCase()),
  });
}

test('an account moves to an address that it proves, and the old one is told', async () => {
  const person = await newPerson(server, 'client');
  const email = newEmail();
  await moveTo(person, email.toUpperCase());
  assert.equal((await person.api.call(getSession, {})).account?.email, email);
  assert.ok((await server.mailbox.take(person.email)).text.includes(email));
});

test("an account cannot move to another's address", async () => {
  const [person, other] = [await newPerson(server, 'client'), await newPerson(server, 'client')];
  assert.equal((await refusalOf(moveTo(person, other.email))).code, 'email-taken');
});
