import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api } from '../../api/generated/api';
import Button from '../../components/common/Button';
import ErrorState from '../../components/common/ErrorState';
import ScrollScreen from '../../components/layout/ScrollScreen';
import TopBar from '../../components/layout/TopBar';
import { signOut } from '../../services/auth';

/** The user is signed in, but neither the server nor the cache supplied their account. */
export default function AccountUnavailableScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  // A new subscription to the failed query would refetch it, and so remount this screen in a loop.
  const { error } = api.endpoints.getMe.useQueryState();

  return (
    <ScrollScreen
      topBar={<TopBar navigationIcon={null} />}
      footer={
        <Button
          label={t('signOut.action')}
          variant="text"
          onPress={() => dispatch(signOut({ keepsDrafts: true }))}
        />
      }
    >
      <ErrorState
        error={error}
        onRetry={() => dispatch(api.util.invalidateTags(['Me']))}
      />
    </ScrollScreen>
  );
}
