import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/lib/api/errors';
import { setReportConsent } from '@/lib/api/generated';
import { getData } from '@/lib/api/httpClient';
import { showSuccessToast, showToast } from '@/lib/feedback/toasts';
import { updateCachedCareTeam } from './careLinkCache';
import type { ActiveMember } from './useCareTeam';

interface ReportConsentControl {
  setConsent: (reportConsent: boolean) => void;
  isPending: boolean;
  /** Null unless the last change failed. */
  errorMessage: string | null;
}

export function useReportConsent(member: ActiveMember): ReportConsentControl {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isVisibleRef = useRef(isFocused);

  function formatError(error: Error, isGrant: boolean): string {
    const reason = getErrorMessage(error, t);
    return t(isGrant ? 'careLinks.consent.grantFailed' : 'careLinks.consent.revokeFailed', { reason });
  }

  const { mutate, reset, isPending, error, variables } = useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (reportConsent: boolean) =>
      getData(setReportConsent({ path: { id: member.id }, body: { reportConsent } })),
    onSuccess(careLink) {
      updateCachedCareTeam(queryClient, (members) =>
        members.map((item) => (item.id === careLink.id ? { ...item, ...careLink } : item)),
      );
      const result = careLink.reportConsent ? 'granted' : 'revoked';
      showSuccessToast(t(`careLinks.consent.${result}`, { name: member.clinician.displayName }));
    },
    // A patient who leaves before the request fails would otherwise assume that sharing has stopped.
    onError(requestError, isGrant) {
      if (!isVisibleRef.current) showToast('error', formatError(requestError, isGrant));
    },
  });

  useEffect(() => {
    isVisibleRef.current = isFocused;
    return () => {
      isVisibleRef.current = false;
    };
  }, [isFocused]);

  // A request can fail after the server has applied it, so a new value makes the error obsolete.
  useEffect(() => reset(), [member.reportConsent, reset]);

  return { setConsent: mutate, isPending, errorMessage: error && formatError(error, variables) };
}
