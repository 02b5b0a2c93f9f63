import { deliverLink } from '../platform/links';
import { notifications } from '../platform/notifications';
import useDeviceState from './useDeviceState';

function openNotification({ id, url }) {
  notifications.cancelNotification(id);
  deliverLink(url);
}

export default function NotificationBanners() {
  const device = useDeviceState();

  return (
    <aside className="notifications" aria-label="Notifications">
      {device.notifications.map(notification => (
        <button
          key={notification.id}
          onClick={() => openNotification(notification)}
        >
          <strong>{notification.title}</strong>
          {notification.body}
        </button>
      ))}
    </aside>
  );
}
