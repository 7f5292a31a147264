import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useId } from 'react';

/** A mutation that ignores `mutate` while it runs. `isPending` cannot stop a second call before the next render. */
export function useExclusiveMutation<Data, Input>(
  options: UseMutationOptions<Data, Error, Input>,
): UseMutationResult<Data, Error, Input> {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });
  return {
    ...mutation,
    mutate(...parameters) {
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...parameters);
    },
  };
}
