import { DEFAULT_FILTERS } from '../config/map';

/** Returns the filters that differ from their default. Their names are the API's parameters. */
export const getActiveFilters = filters =>
  Object.fromEntries(
    Object.entries(filters).filter(
      ([name, value]) => value !== DEFAULT_FILTERS[name],
    ),
  );

export const matchesConnectorFilters = (connector, { connectorType, minKw }) =>
  (!connectorType || connector.type === connectorType) &&
  (!minKw || connector.kw >= minKw);
