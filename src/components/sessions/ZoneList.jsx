import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SERVICE_ICONS } from '../../config/services';
import useFormatters from '../../hooks/useFormatters';
import { joinTexts } from '../../utils/joinTexts';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import StatusBadge from '../common/StatusBadge';

function DistanceBadge({ distanceMeters }) {
  const { t } = useTranslation('sessions');

  return distanceMeters === 0 ? (
    <StatusBadge tone="success" label={t('zones.inside')} />
  ) : (
    <StatusBadge label={t('zones.adjacent')} />
  );
}

export default function ZoneList({ zones }) {
  const { t } = useTranslation('sessions');
  const { formatEuroCents } = useFormatters();
  const navigation = useNavigation();
  const formatPrice = price =>
    price
      ? t('map:price.hour', { amount: formatEuroCents(price.cents) })
      : t('priceUnknown');

  return (
    <Card hasDividers>
      {zones.map(zone => (
        <ListRow
          key={zone.id}
          icon={SERVICE_ICONS.park}
          tone="park"
          title={t('map:zoneTitle', { zoneCode: zone.zoneCode })}
          subtitle={joinTexts([zone.name, zone.city], ', ')}
          value={formatPrice(zone.price)}
          badge={
            'distanceMeters' in zone && (
              <DistanceBadge distanceMeters={zone.distanceMeters} />
            )
          }
          onPress={() =>
            navigation.navigate('LocationDetail', { locationId: zone.id })
          }
        />
      ))}
    </Card>
  );
}
