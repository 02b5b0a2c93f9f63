import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SERVICE_ICONS } from '../../config/services';
import { SIZE } from '../../config/theme';
import useStartSession from '../../hooks/useStartSession';
import { selectMapFilters } from '../../store/slices/mapPreferencesSlice';
import { findPreselectedConnector } from '../../utils/connectorSelection';
import Notice from '../common/Notice';
import SectionTitle from '../common/SectionTitle';
import ConnectorRow from './ConnectorRow';
import StartPanel from './StartPanel';

export default function ChargingPanel({ location, header, navigateButton }) {
  const { t } = useTranslation('sessions');
  const filters = useSelector(selectMapFilters);
  const { startSession, isStarting, error, lastRequest } = useStartSession();
  // Chosen once: a status update must not move the selection away from the driver's cable.
  const [preselectedId] = useState(
    () => findPreselectedConnector(location.connectors, filters)?.id,
  );
  const [selectedId, setSelectedId] = useState(preselectedId);

  const connectors = [
    ...location.connectors.filter(({ id }) => id === preselectedId),
    ...location.connectors.filter(({ id }) => id !== preselectedId),
  ];
  const hasSelection = connectors.some(({ id }) => id === selectedId);
  const startCharging = () =>
    startSession({
      type: 'charge',
      locationId: location.id,
      connectorId: selectedId,
    });

  return (
    <StartPanel
      type="charge"
      header={header}
      navigateButton={navigateButton}
      startIcon={SERVICE_ICONS.charge}
      isStarting={isStarting}
      error={lastRequest?.connectorId === selectedId ? error : undefined}
      onStart={hasSelection ? startCharging : undefined}
    >
      <View
        role="radiogroup"
        aria-label={t('connectors.title')}
        style={styles.connectors}
      >
        {connectors.length > 0 ? (
          <SectionTitle
            title={t('connectors.title')}
            detail={t('connectors.vatIncluded')}
            style={styles.title}
          />
        ) : (
          <Notice tone="neutral" message={t('connectors.empty')} />
        )}
        {connectors.map(connector => (
          <ConnectorRow
            key={connector.id}
            connector={connector}
            isSelected={connector.id === selectedId}
            onSelect={setSelectedId}
          />
        ))}
      </View>
    </StartPanel>
  );
}

const styles = StyleSheet.create({
  connectors: {
    gap: 8,
    paddingHorizontal: SIZE.screenPadding,
    paddingBottom: 12,
  },
  title: { paddingHorizontal: 0, paddingTop: 0 },
});
