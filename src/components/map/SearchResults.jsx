import { useTranslation } from 'react-i18next';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import ListSkeleton from '../common/ListSkeleton';
import DestinationList from './DestinationList';

/** `search` is the result of useDestinationSearch. */
export default function SearchResults({
  search: { results, isPending, error, refetch },
  onSelect,
}) {
  const { t } = useTranslation('map');

  if (error) {
    return <ErrorState isCompact error={error} onRetry={refetch} />;
  }
  if (results?.length > 0) {
    return <DestinationList destinations={results} onSelect={onSelect} />;
  }
  if (isPending) {
    return <ListSkeleton rowCount={3} />;
  }
  return (
    <EmptyState
      isCompact
      icon="map-search-outline"
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
    />
  );
}
