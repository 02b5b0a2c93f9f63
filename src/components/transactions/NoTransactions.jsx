import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SERVICE_ICONS } from '../../config/services';
import EmptyState from '../common/EmptyState';

export default function NoTransactions({ service, onClearFilter }) {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();

  return service ? (
    <EmptyState
      isCompact
      icon={SERVICE_ICONS[service]}
      tone={service}
      title={t('empty.filteredTitle')}
      action={{
        variant: 'tonal',
        label: t('empty.showAll'),
        onPress: onClearFilter,
      }}
    />
  ) : (
    <EmptyState
      isCompact
      icon="swap-vertical"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        icon: 'map-outline',
        label: t('empty.openMap'),
        onPress: () => navigation.navigate('Map'),
      }}
    />
  );
}
