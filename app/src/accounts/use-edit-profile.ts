import { editProfile } from '@coached/client/accounts/profile';
import type { Edit } from '@coached/domain/sync/entities';
import { useClient } from '../sync/use-client.ts';
import { useAttempt } from '../ui/use-attempt.ts';

export function useEditProfile(): (fields: Edit<'profiles'>) => void {
  const client = useClient();
  const attempt = useAttempt();
  return (fields) => attempt(editProfile(client, fields));
}
