import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import { isRefusal } from '../api/errors';
import { useStartSessionMutation } from '../api/generated/api';
import { cacheSession } from '../api/sessionsApi';
import { showOverTabs } from '../utils/navigationActions';
import usePlatform from './usePlatform';

/** `startSession(request)` takes the body of POST /sessions without its key, and opens the session. */
export default function useStartSession() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const [sendRequest, { error, isLoading, originalArgs }] =
    useStartSessionMutation();
  // Kept until the server has answered it, so that a retry cannot create a second session.
  const unansweredAttemptRef = useRef(null);

  async function startSession(request) {
    const isRetry = shallowEqual(
      unansweredAttemptRef.current?.request,
      request,
    );
    if (!isRetry) {
      unansweredAttemptRef.current = { request, idempotencyKey: nanoid() };
    }
    const { idempotencyKey } = unansweredAttemptRef.current;
    haptics.triggerFeedback('selection');
    const result = await sendRequest({
      startSessionRequest: { ...request, idempotencyKey },
    });

    if (result.data || isRefusal(result.error)) {
      unansweredAttemptRef.current = null;
    }
    if (result.error) {
      haptics.triggerFeedback('error');
      return;
    }
    dispatch(cacheSession(result.data));
    if (isRetry && result.data.endedAt) {
      // The key's session has ended since its reply was lost, so this is a new start.
      await startSession(request);
    } else if (navigation.isFocused()) {
      navigation.dispatch(
        showOverTabs('ActiveSession', { sessionId: result.data.id }),
      );
    }
  }

  return {
    startSession,
    isStarting: isLoading,
    error,
    lastRequest: originalArgs?.startSessionRequest,
  };
}
