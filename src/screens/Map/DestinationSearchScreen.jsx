import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/common/Card';
import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import ScrollScreen from '../../components/layout/ScrollScreen';
import RecentDestinations from '../../components/map/RecentDestinations';
import SearchBarFrame from '../../components/map/SearchBarFrame';
import SearchResults from '../../components/map/SearchResults';
import { SIZE } from '../../config/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import useDestinationSearch from '../../hooks/useDestinationSearch';
import usePosition from '../../hooks/usePosition';
import useThemedStyles from '../../hooks/useThemedStyles';
import { destinationChosen } from '../../store/slices/mapPreferencesSlice';
import { selectTrip, tripPlanned } from '../../store/slices/tripSlice';

const MAX_QUERY_LENGTH = 200;

/**
 * Asks for a destination and then, without a position, for a starting point. With the parameter
 * `keepsDestination` it asks only for a new starting point of the current trip.
 */
export default function DestinationSearchScreen({
  navigation,
  route: { params },
}) {
  const { t } = useTranslation('map');
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { position } = usePosition();
  const trip = useSelector(selectTrip);
  const [text, setText] = useState('');
  const [destination, setDestination] = useState(
    params?.keepsDestination ? trip.destination : null,
  );
  const search = useDestinationSearch(text, position);
  const prompt = t(destination ? 'search.origin' : 'search.destination');
  const originHint =
    destination && t('search.originHint', { name: destination.name });
  useAnnouncement(originHint);

  function planTrip(newTrip) {
    dispatch(destinationChosen(newTrip.destination));
    dispatch(tripPlanned(newTrip));
    navigation.goBack();
  }

  function handleSelect(result) {
    if (destination) {
      dispatch(destinationChosen(result));
      planTrip({ origin: result, destination });
    } else if (position) {
      planTrip({ origin: position, destination: result });
    } else {
      setDestination(result);
      setText('');
    }
  }

  function selectFirstResult() {
    if (!search.isPending && search.results?.length > 0) {
      handleSelect(search.results[0]);
    }
  }

  const searchBar = (
    <SearchBarFrame style={styles.searchBar}>
      <IconButton
        icon="chevron-left"
        label={t('common:actions.back')}
        onPress={() => navigation.goBack()}
      />
      <TextInput
        autoFocus
        aria-label={prompt}
        placeholder={prompt}
        placeholderTextColor={colors.onSurfaceVariant}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoCorrect={false}
        enterKeyHint="search"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={selectFirstResult}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          label={t('search.clear')}
          color="onSurfaceVariant"
          onPress={() => setText('')}
        />
      )}
    </SearchBarFrame>
  );

  return (
    <ScrollScreen topBar={searchBar}>
      {destination && (
        <Notice tone="primary" icon="map-marker-path" message={originHint} />
      )}
      {destination && position && !search.isActive && (
        <Card>
          <ListRow
            icon="crosshairs-gps"
            title={t('position.marker')}
            onPress={() => planTrip({ origin: position, destination })}
          />
        </Card>
      )}
      {search.isActive ? (
        <SearchResults search={search} onSelect={handleSelect} />
      ) : (
        <RecentDestinations onSelect={handleSelect} />
      )}
    </ScrollScreen>
  );
}

const createStyles = ({ colors, fonts }) =>
  StyleSheet.create({
    searchBar: { marginBottom: 12 },
    input: {
      minWidth: 0,
      minHeight: SIZE.touchTarget,
      flex: 1,
      padding: 0,
      outlineWidth: 0,
      color: colors.onSurface,
      fontFamily: fonts.input.fontFamily,
      fontSize: fonts.input.fontSize,
    },
  });
