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

/** `allowedTypes` are the location types of the policy; `types` are those whose chip is on. */
export default function useMapFilters() {
  const { data: policy } = useGetPolicyQuery();
  const hiddenTypes = useSelector(selectHiddenTypes);
  const filters = useSelector(selectMapFilters);

  return useMemo(() => {
    const allowedTypes = LOCATION_TYPES.filter(type =>
      policy?.services.includes(SERVICE_BY_LOCATION_TYPE[type]),
    );
    return {
      allowedTypes,
      types: allowedTypes.filter(type => !hiddenTypes.includes(type)),
      activeFilters: getActiveFilters(filters),
    };
  }, [policy, hiddenTypes, filters]);
}
