import { useTranslation } from 'react-i18next';
import useAnnouncement from '../../hooks/useAnnouncement';
import useErrorMessage from '../../hooks/useErrorMessage';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry, ...stateProps }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = getErrorMessage(error);
  const isOffline = error?.code === 'network_error';
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'errorState.offlineTitle' : 'errorState.title')}
      message={message}
      action={{
        label: t('actions.retry'),
        icon: 'refresh',
        variant: 'tonal',
        onPress: () => onRetry(),
      }}
      {...stateProps}
    />
  );
}
