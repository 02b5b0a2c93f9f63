import i18n from '../i18n';
import { createFormatters } from '../utils/formatters';

/** A user parks in one zone at a time, so each kind of notification has one ID. */
export const getParkingNotificationId = kind => `parking-${kind}`;

/** @param {'distance' | 'endTime' | 'service'} kind */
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
