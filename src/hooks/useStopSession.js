import { useDispatch } from 'react-redux';
import { useStopSessionMutation } from '../api/generated/api';
import { cacheSession } from '../api/sessionsApi';
import usePlatform from './usePlatform';

/** The session bar and the session screen share the progress and the error of one stop request. */
export default function useStopSession(sessionId) {
  const dispatch = useDispatch();
  const { haptics } = usePlatform();
  const [sendRequest, { error, isLoading }] = useStopSessionMutation({
    fixedCacheKey: `stop-${sessionId}`,
  });

  async function stopSession() {
    haptics.triggerFeedback('selection');
    const result = await sendRequest({ sessionId });
    if (result.error) {
      haptics.triggerFeedback('error');
    } else {
      dispatch(cacheSession(result.data));
    }
  }

  return { stopSession, isStopping: isLoading, error };
}
