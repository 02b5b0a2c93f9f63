import { SERVICE_ICONS } from '../../config/services';

/** `service` is null for a card payment at a merchant that matches no service. */
export const getTransactionIcon = ({ service }) =>
  service
    ? { icon: SERVICE_ICONS[service], tone: service }
    : { icon: 'credit-card-outline', tone: 'neutral' };
