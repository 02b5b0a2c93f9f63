import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives the user's text for an API error or any thrown value. */
export default function useErrorMessage() {
  const { t, i18n } = useTranslation('errors');

  return useCallback(
    error => {
      if (error?.status === 429 && error.retryAfterSeconds) {
        return t('retryAfter', {
          count: Math.ceil(error.retryAfterSeconds / 60),
        });
      }
      if (error?.code && i18n.exists(`errors:${error.code}`)) {
        return t(error.code);
      }
      return error?.status && error.message
        ? error.message
        : t('unexpected_error');
    },
    [t, i18n],
  );
}
