import { matchesConnectorFilters } from './mapFilters';

const canStart = connector =>
  connector.status === 'available' && connector.canStartRemotely;

/** Prefers a busy connector that matches the map's filters to a free one that the car may not fit. */
export function findPreselectedConnector(connectors, filters) {
  const matchingConnectors = connectors.filter(connector =>
    matchesConnectorFilters(connector, filters),
  );
  const candidates =
    matchingConnectors.length > 0 ? matchingConnectors : connectors;
  return candidates.find(canStart) ?? candidates[0];
}
