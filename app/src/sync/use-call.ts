import { isUnsent } from '@coached/client/sync/unsent';
import type { Route } from '@coached/domain/contract/route';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useClient } from './use-client.ts';

/** An action that needs a connection. It has succeeded once what it changed is on this device too. */
export function useCall<Input extends object, Output>(
  route: Route<Input, Output, unknown>,
  onSuccess?: (output: Output) => void,
): UseMutationResult<Output, Error, Input> {
  const client = useClient();
  return useMutation({
    async mutationFn(input: Input) {
      // The call may be about something that is still in the outbox, such as a program just edited.
      if (client.outbox().some(isUnsent)) await client.catchUp();
      const output = await client.api.call(route, input);
      await client.catchUp();
      return output;
    },
    onSuccess,
  });
}
