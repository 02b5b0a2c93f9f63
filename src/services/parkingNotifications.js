import { api } from '../api/generated/api';
import { OPEN_SESSIONS_ARG } from '../api/sessionsApi';
import i18n from '../i18n';
import {
  distanceReminderShown,
  selectRemindedSessionId,
} from '../store/slices/sessionAlertsSlice';
import { createFormatters } from '../utils/formatters';
import { findParkingSession, isPastEndTime } from '../utils/sessionStatus';

/** A user parks in one zone at a time, so each kind of notification has one ID. */
export const getParkingNotificationId = kind => `parking-${kind}`;

/** @param {'distance' | 'endTime' | 'service' | 'unconfirmed'} kind */
export function buildParkingNotification(kind, session) {
  const t = i18n.getFixedT(i18n.language, 'sessions', 'notifications');
  const values = {
    zoneCode: session.location.zoneCode,
    time:
      session.endsAt &&
      createFormatters(i18n.language).formatTime(session.endsAt),
  };

  return {
    id: getParkingNotificationId(kind),
    title: t(`${kind}.title`, values),
    body: t(`${kind}.body`, values),
    url: `ritpas://sessions/${session.id}`,
    channelName: t(kind === 'service' ? 'serviceChannel' : 'reminderChannel'),
  };
}

/** Shows the reminder once, unless the server says that parking has stopped. Sends no position. */
export const showDistanceReminder =
  sessionId =>
  async (dispatch, getState, { platform }) => {
    // No socket runs in the background. If this request fails, `data` is the cached list.
    const { data } = await dispatch(
      api.endpoints.listSessions.initiate(OPEN_SESSIONS_ARG, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    const session = findParkingSession(data?.items, 'active');
    const isRunning = session?.id === sessionId && !isPastEndTime(session);

    if (isRunning && selectRemindedSessionId(getState()) !== sessionId) {
      dispatch(distanceReminderShown(sessionId));
      await platform.notifications.showNotification(
        buildParkingNotification('distance', session),
      );
    }
  };
