import { useTranslation } from 'react-i18next';
import useNearbyZones from '../../hooks/useNearbyZones';
import usePlatform from '../../hooks/usePlatform';
import usePosition from '../../hooks/usePosition';
import EmptyState from '../common/EmptyState';
import ListSkeleton from '../common/ListSkeleton';
import Notice from '../common/Notice';
import QueryState from '../common/QueryState';
import SectionTitle from '../common/SectionTitle';
import ZoneList from './ZoneList';

export default function NearbyZones() {
  const { t } = useTranslation('sessions');
  const { permissions } = usePlatform();
  const { position, permissionStatus, requestPermission } = usePosition();
  const query = useNearbyZones(position);

  if (permissionStatus && permissionStatus !== 'granted') {
    const action =
      permissionStatus === 'denied'
        ? { label: t('zones.useLocation'), onPress: requestPermission }
        : {
            label: t('common:actions.openSettings'),
            onPress: () => permissions.openSettings(),
          };
    return (
      <EmptyState
        isCompact
        icon="crosshairs-gps"
        tone="park"
        title={t('zones.noPermissionTitle')}
        message={t('zones.noPermission')}
        action={action}
      />
    );
  }

  return (
    <QueryState
      query={query}
      skeleton={
        <>
          <SectionTitle
            title={t(position ? 'zones.nearby' : 'zones.locating')}
          />
          <ListSkeleton rowCount={2} />
        </>
      }
    >
      {({ items }) =>
        items.length > 0 ? (
          <>
            <SectionTitle title={t('zones.nearby')} />
            <ZoneList zones={items} />
            {items.length > 1 && (
              <Notice
                icon="sign-direction"
                message={t('zones.severalNearby')}
              />
            )}
          </>
        ) : (
          <EmptyState
            isCompact
            icon="map-marker-question-outline"
            tone="park"
            title={t('zones.noneNearbyTitle')}
            message={t('zones.noneNearby')}
          />
        )
      }
    </QueryState>
  );
}
