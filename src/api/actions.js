import { createAction } from '@reduxjs/toolkit';

/** The server no longer accepts this device's tokens. */
export const signInExpired = createAction('http/signInExpired');

/** A request or the socket got no reply from the API. */
export const connectionFailed = createAction('http/connectionFailed');
