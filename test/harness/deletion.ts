import { deleteAccountWithCode } from '@coached/domain/accounts/deletion-routes';
import { requestCode } from '@coached/domain/accounts/routes';
import type { TestPerson } from './people.ts';
import type { TestServer } from './server.ts';

export async function deleteAccount(
  { mailbox }: TestServer,
  { api, email }: Pick<TestPerson, 'api' | 'email'>,
) {
  await api.call(requestCode, { email });
  const code = await mailbox.takeCode(email);
  await api.call(deleteAccountWithCode, { code });
}
