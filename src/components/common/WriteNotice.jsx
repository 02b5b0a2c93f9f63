import useIsOnline from '../../hooks/useIsOnline';
import ErrorNotice from './ErrorNotice';
import OfflineNotice from './OfflineNotice';

/** Says why a form cannot be sent: the app is offline, or its last attempt ended in `error`. */
export default function WriteNotice({ error }) {
  return useIsOnline() ? <ErrorNotice error={error} /> : <OfflineNotice />;
}
