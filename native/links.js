import { Linking } from 'react-native';
import {
  getInitialNotificationUrl,
  subscribeToNotificationUrls,
} from './notifications';

/** Incoming links. A tapped notification arrives as its URL. */
export const links = {
  async getInitialUrl() {
    return (await Linking.getInitialURL()) ?? getInitialNotificationUrl();
  },

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    const unsubscribeFromNotifications = subscribeToNotificationUrls(listener);
    return () => {
      subscription.remove();
      unsubscribeFromNotifications();
    };
  },

  /** Rejects when no installed app handles url. */
  openUrl: url => Linking.openURL(url),
};
