import type { Api } from '@coached/client/api';
import { Refusal } from '@coached/domain/contract/problem';
import { type FileImport, getImport } from '@coached/domain/transfer/routes';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Answer } from '../sync/use-answer.ts';
import { useClient } from '../sync/use-client.ts';

const POLL_MS = 300;

export function isWorkingOn({ state }: FileImport): boolean {
  return state === 'uploading' || state === 'reading' || state === 'storing';
}

export type ImportStep = UseMutationResult<FileImport, Error, (api: Api) => Promise<FileImport>>;

/** An import, followed while the server works on it, and the way to move it on. */
export function useImport(id: string): { answer: Answer<FileImport>; step: ImportStep } {
  const { api } = useClient();
  const queries = useQueryClient();
  const queryKey = [getImport.path, id];
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () => api.call(getImport, { id }),
    refetchInterval: ({ state }) =>
      state.data && isWorkingOn(state.data) && !(state.error instanceof Refusal) ? POLL_MS : false,
  });
  const step: ImportStep = useMutation({
    mutationFn: (call) => call(api),
    onSuccess: (next) => queries.setQueryData(queryKey, next),
  });
  return { answer: { data, error, refetch: () => void refetch() }, step };
}
