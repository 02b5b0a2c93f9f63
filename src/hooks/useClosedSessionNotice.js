import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api } from '../api/generated/api';
import useToast from './useToast';

/** Refreshes the spending when a session leaves `openSessions`, and says so unless the screen does. */
export default function useClosedSessionNotice(openSessions) {
  const { t } = useTranslation('sessions');
  const dispatch = useDispatch();
  const rootNavigation = useNavigation();
  const showToast = useToast();
  const previousSessionsRef = useRef([]);

  const handleClosedSession = useEffectEvent(({ id, type, state }) => {
    dispatch(api.util.invalidateTags(['Sessions', 'Transactions', 'Budgets']));
    const params = rootNavigation.getCurrentRoute()?.params;
    const isOnScreen = params?.sessionId === id || params?.isReceipt;
    if (state !== 'starting' && !isOnScreen) {
      showToast(t(`${type}.status.ended`));
    }
  });

  useEffect(() => {
    if (openSessions) {
      previousSessionsRef.current
        .filter(session => !openSessions.some(({ id }) => id === session.id))
        .forEach(session => handleClosedSession(session));
      previousSessionsRef.current = openSessions;
    }
  }, [openSessions]);
}
