import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { hasErrorCode } from '@/lib/api/errors';
import {
  completeOnboarding,
  getCurrentUser,
  updateProfile,
  type OnboardingRequest,
  type ProfileUpdate,
} from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { useFormatOptions } from '@/lib/format/useFormatter';
import { useRuntime } from '@/lib/runtime/appRuntime';

const PROFILE_QUERY_KEY = 'profile';

type OmitPhoneFields<Request> = Request extends unknown ? Omit<Request, 'timezone' | 'language'> : never;

export function useCompleteOnboarding(): UseMutationResult<void, Error, OmitPhoneFields<OnboardingRequest>> {
  const { sessionManager } = useRuntime();
  const { language, timeZone } = useFormatOptions();
  return useMutation({
    async mutationFn(fields) {
      const user = await getData(
        completeOnboarding({ body: { ...fields, language, timezone: timeZone } }),
      ).catch((error: unknown) => {
        // The previous attempt succeeded, but its response was lost.
        if (hasErrorCode(error, 'already_onboarded')) return getData(getCurrentUser());
        throw error;
      });
      await sessionManager.updateUser(user);
    },
    meta: { showsErrorInline: true },
  });
}

export function useUpdateProfile(onSuccess: () => void): UseMutationResult<void, Error, ProfileUpdate> {
  const { sessionManager, queryClient } = useRuntime();
  return useMutation({
    async mutationFn(body) {
      const user = await getData(updateProfile({ body }));
      await queryClient.cancelQueries({ queryKey: [PROFILE_QUERY_KEY] });
      await sessionManager.updateUser(user);
    },
    onSuccess,
    meta: { showsErrorInline: true },
  });
}

/** Picks up profile changes from other phones, and keeps the language of e-mails equal to the app's. */
export function useProfileRefresh(): void {
  const { sessionManager } = useRuntime();
  const { language } = useFormatOptions();
  useQuery({
    queryKey: [PROFILE_QUERY_KEY, language],
    async queryFn({ signal }) {
      const storedUser = await getData(getCurrentUser({ signal }));
      const user =
        storedUser.language === language
          ? storedUser
          : await getData(updateProfile({ body: { language }, signal }));
      await sessionManager.updateUser(user);
      return user;
    },
  });
}
