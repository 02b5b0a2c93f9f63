import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DriverPicker from '../../components/account/DriverPicker';
import PolicyDetails from '../../components/account/PolicyDetails';
import ListSkeleton from '../../components/common/ListSkeleton';
import QueryState from '../../components/common/QueryState';
import StaleNotice from '../../components/common/StaleNotice';
import ScrollScreen from '../../components/layout/ScrollScreen';
import TopBar from '../../components/layout/TopBar';
import useCurrentUser from '../../hooks/useCurrentUser';
import usePolicyWithBudgets from '../../hooks/usePolicyWithBudgets';

export default function MyPolicyScreen() {
  const { t } = useTranslation('account');
  const user = useCurrentUser();
  const [driver, setDriver] = useState(user);
  const isOwnPolicy = driver.id === user.id;
  const query = usePolicyWithBudgets(isOwnPolicy ? null : driver.id);

  return (
    <ScrollScreen
      topBar={<TopBar title={t('policy.title')} />}
      onRefresh={query.refetch}
    >
      {user.role === 'admin' && (
        <DriverPicker driver={driver} onChange={setDriver} />
      )}
      <StaleNotice query={query} />
      <QueryState
        query={query}
        skeleton={
          <>
            <ListSkeleton rowCount={2} />
            <ListSkeleton rowCount={6} />
          </>
        }
      >
        {data => <PolicyDetails {...data} isOwnPolicy={isOwnPolicy} />}
      </QueryState>
    </ScrollScreen>
  );
}
