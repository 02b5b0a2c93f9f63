import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useGetPolicyQuery } from '../api/generated/api';
import { LOCATION_TYPES } from '../config/map';
import { SERVICE_BY_LOCATION_TYPE } from '../config/services';
import {
  selectHiddenTypes,
  selectMapFilters,
} from '../store/slices/mapPreferencesSlice';
import { getActiveFilters } from '../utils/mapFilters';

/**
 * `allowedTypes` are the location types of the policy; `types` are those whose chip is on.
 * `filterArgs` go to the location queries. A stored reply is valid only under its `filterKey`.
 */
export default function useMapFilters() {
  const { data: policy } = useGetPolicyQuery();
  const hiddenTypes = useSelector(selectHiddenTypes);
  const filters = useSelector(selectMapFilters);

  return useMemo(() => {
    const allowedTypes = LOCATION_TYPES.filter(type =>
      policy?.services.includes(SERVICE_BY_LOCATION_TYPE[type]),
    );
    const types = allowedTypes.filter(type => !hiddenTypes.includes(type));
    const activeFilters = getActiveFilters(filters);
    const region = policy?.region;
    return {
      allowedTypes,
      types,
      activeFilters,
      // `region` is not sent; it gives each region its own cache entries.
      filterArgs: { ...activeFilters, types, region },
      filterKey: JSON.stringify([region, activeFilters]),
    };
  }, [policy, hiddenTypes, filters]);
}
