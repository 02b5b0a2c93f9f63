import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import useIsPastDeadline from '../../hooks/useIsPastDeadline';
import useIsScreenActive from '../../hooks/useIsScreenActive';
import useNearbyZones from '../../hooks/useNearbyZones';
import usePlatform from '../../hooks/usePlatform';
import usePosition from '../../hooks/usePosition';
import EmptyState from '../common/EmptyState';
import ListSkeleton from '../common/ListSkeleton';
import Notice from '../common/Notice';
import QueryState from '../common/QueryState';
import SectionTitle from '../common/SectionTitle';
import ZoneList from './ZoneList';

const POSITION_TIMEOUT_MS = 15000;

function ZonesSkeleton({ title }) {
  return (
    <>
      <SectionTitle title={title} />
      <ListSkeleton rowCount={2} />
    </>
  );
}

/** Android grants the permission also while location is switched off, and then sends no position. */
function LocatingState() {
  const { t } = useTranslation('sessions');
  const isScreenActive = useIsScreenActive();
  const deadlineMs = useMemo(
    () => (isScreenActive ? Date.now() + POSITION_TIMEOUT_MS : null),
    [isScreenActive],
  );
  const hasTimedOut = useIsPastDeadline(deadlineMs);

  return hasTimedOut ? (
    <EmptyState
      isCompact
      icon="crosshairs-off"
      tone="park"
      title={t('zones.noPositionTitle')}
      message={t('zones.noPosition')}
    />
  ) : (
    <ZonesSkeleton title={t('zones.locating')} />
  );
}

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
  if (!position) {
    return <LocatingState />;
  }

  return (
    <QueryState
      query={query}
      skeleton={<ZonesSkeleton title={t('zones.nearby')} />}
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
