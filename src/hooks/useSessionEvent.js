import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { sessionEventReceived } from '../services/realtime';

/** Calls `onSession(session)` for each session update that the server pushes. */
export default function useSessionEvent(onSession) {
  const dispatch = useDispatch();
  const handleSession = useEffectEvent(onSession);

  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: sessionEventReceived,
          effect: ({ payload }) => handleSession(payload),
        }),
      ),
    [dispatch],
  );
}
