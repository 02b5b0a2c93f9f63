import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { routeOpened, selectPendingRoute } from '../store/slices/linksSlice';

/** Opens a deep link's screen once `canNavigate`, so that the link survives loading and signing in. */
export default function usePendingRoute(navigationRef, canNavigate) {
  const dispatch = useDispatch();
  const route = useSelector(selectPendingRoute);

  useEffect(() => {
    if (route && canNavigate) {
      navigationRef.navigate(route.name, route.params);
      dispatch(routeOpened());
    }
  }, [dispatch, navigationRef, route, canNavigate]);
}
