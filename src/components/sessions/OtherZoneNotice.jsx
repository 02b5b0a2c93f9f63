import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZE } from '../../config/theme';
import useNearbyZones from '../../hooks/useNearbyZones';
import usePosition from '../../hooks/usePosition';
import Notice from '../common/Notice';

/** Warns a driver who is in or next to another zone than `zone`, because paying for the wrong one is fined. */
export default function OtherZoneNotice({ zone }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const { data } = useNearbyZones(usePosition().position);
  const otherZone = data?.items.find(
    ({ zoneCode }) => zoneCode !== zone.zoneCode,
  );

  if (!otherZone) {
    return null;
  }
  return (
    <Notice
      icon="sign-direction"
      message={t(
        otherZone.distanceMeters === 0
          ? 'zones.insideOther'
          : 'zones.nearOther',
        { zoneCode: otherZone.zoneCode },
      )}
      action={{
        label: t('zones.choose'),
        onPress: () => navigation.popTo('FindParkingZone'),
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SIZE.screenPadding, marginBottom: 12 },
});
