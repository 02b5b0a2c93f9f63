import { useEffect, useState } from 'react';
import {
  useGetChargeTokenQuery,
  useMarkChargeTokenPromptShownMutation,
} from '../api/generated/api';
import useIsTabVisible from './useIsTabVisible';

/** Opens the prompt once, when the server asks for it and it would not interrupt another screen. */
export default function useChargeTokenPrompt() {
  const { currentData: chargeToken, fulfilledTimeStamp } =
    useGetChargeTokenQuery();
  const [markPromptShown] = useMarkChargeTokenPromptShownMutation();
  const isTabVisible = useIsTabVisible();
  const [status, setStatus] = useState('idle');

  // A reply from the offline cache has no timestamp, and may predate the prompt.
  const isPromptRequested = Boolean(
    fulfilledTimeStamp && chargeToken.shouldPrompt,
  );
  const shouldOpen = status === 'idle' && isPromptRequested && isTabVisible;
  useEffect(() => {
    if (shouldOpen) {
      setStatus('open');
      markPromptShown();
    }
  }, [markPromptShown, shouldOpen]);

  return {
    chargeToken,
    isVisible: status === 'open' && chargeToken?.state === 'none',
    dismissPrompt: () => setStatus('dismissed'),
  };
}
