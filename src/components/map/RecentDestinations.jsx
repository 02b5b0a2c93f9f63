import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  recentDestinationsCleared,
  selectRecentDestinations,
} from '../../store/slices/mapPreferencesSlice';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import SectionTitle from '../common/SectionTitle';
import DestinationList from './DestinationList';

export default function RecentDestinations({ onSelect }) {
  const { t } = useTranslation('map');
  const dispatch = useDispatch();
  const destinations = useSelector(selectRecentDestinations);

  if (destinations.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="map-marker-path"
        title={t('search.introTitle')}
        message={t('search.introMessage')}
      />
    );
  }
  return (
    <>
      <SectionTitle title={t('search.recent')} />
      <DestinationList
        destinations={destinations}
        icon="history"
        onSelect={onSelect}
      />
      <Button
        size="small"
        variant="text"
        label={t('search.clearRecent')}
        onPress={() => dispatch(recentDestinationsCleared())}
      />
    </>
  );
}
