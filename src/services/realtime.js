import { createAction } from '@reduxjs/toolkit';
import { connectionFailed } from '../api/actions';
import { baseApi } from '../api/baseApi';
import {
  selectIsAppActive,
  selectIsOnline,
  socketStatusChanged,
} from '../store/slices/connectionSlice';
import { watchState } from '../store/watchState';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60000;

/** Payload: the Session that the server pushed. */
export const sessionEventReceived = createAction(
  'realtime/sessionEventReceived',
);

const selectShouldConnect = state =>
  selectIsAppActive(state) && selectIsOnline(state);

/** Keeps a socket open while the app is online and in the foreground. Returns the stop function. */
export const startRealtime =
  () =>
  (dispatch, getState, { platform, httpClient, tokenStore }) => {
    let handshakeTokens = null;
    let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    let reconnectTimer;
    let hasMissedEvents = false;

    const socket = platform.createSocket(platform.config.apiUrl, {
      autoConnect: false,
      transports: ['websocket'],
      auth: sendCredentials => {
        handshakeTokens = tokenStore.getTokens();
        sendCredentials({ token: handshakeTokens?.accessToken });
      },
    });

    function setConnected(shouldConnect) {
      clearTimeout(reconnectTimer);
      if (shouldConnect) {
        socket.connect();
      } else {
        socket.disconnect();
      }
    }

    function handleConnect() {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      dispatch(socketStatusChanged(true));
      if (hasMissedEvents) {
        hasMissedEvents = false;
        dispatch(baseApi.internalActions.onOnline());
      }
    }

    function handleConnectionLoss() {
      hasMissedEvents = true;
      // An active socket lost its transport, and socket.io reconnects it.
      if (socket.active) {
        dispatch(connectionFailed());
        return;
      }
      // The server refused the token. The refresh renews an expired one and signs out a revoked one.
      httpClient
        .refreshTokens(handshakeTokens)
        .catch(() => dispatch(connectionFailed()));
      reconnectTimer = setTimeout(() => socket.connect(), reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    }

    socket.on('connect', handleConnect);
    socket.on('connect_error', handleConnectionLoss);
    socket.on('disconnect', reason => {
      dispatch(socketStatusChanged(false));
      if (reason !== 'io client disconnect') {
        handleConnectionLoss();
      }
    });
    socket.on('invalidate', ({ tags }) =>
      dispatch(baseApi.util.invalidateTags(tags)),
    );
    socket.on('session', session => dispatch(sessionEventReceived(session)));

    const stopWatching = dispatch(
      watchState(selectShouldConnect, setConnected),
    );
    setConnected(selectShouldConnect(getState()));

    return () => {
      stopWatching();
      setConnected(false);
    };
  };
