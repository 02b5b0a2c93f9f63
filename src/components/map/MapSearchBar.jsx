import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { SIZE } from '../../config/theme';
import { tripCleared } from '../../store/slices/tripSlice';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import ProfileButton from '../layout/ProfileButton';
import SearchBarFrame from './SearchBarFrame';

export default function MapSearchBar({ trip }) {
  const { t } = useTranslation('map');
  const dispatch = useDispatch();
  const navigation = useNavigation();

  // Android's back button closes the route before it leaves the app.
  useFocusEffect(
    useCallback(() => {
      if (!trip || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          dispatch(tripCleared());
          return true;
        },
      );
      return () => subscription.remove();
    }, [dispatch, trip]),
  );

  return (
    <SearchBarFrame>
      <Touchable
        onPress={() => navigation.navigate('DestinationSearch')}
        style={styles.field}
      >
        <Icon
          name={trip ? 'map-marker' : 'magnify'}
          size={24}
          color={trip ? 'primary' : 'onSurfaceVariant'}
        />
        <AppText
          variant={trip ? 'label' : 'input'}
          color={trip ? 'onSurface' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.4}
          numberOfLines={1}
          style={styles.text}
        >
          {trip ? trip.destination.name : t('search.destination')}
        </AppText>
      </Touchable>
      {trip ? (
        <IconButton
          icon="close"
          label={t('route.close')}
          color="onSurfaceVariant"
          onPress={() => dispatch(tripCleared())}
        />
      ) : (
        <ProfileButton />
      )}
    </SearchBarFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: SIZE.touchTarget,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
  },
  text: { flex: 1 },
});
