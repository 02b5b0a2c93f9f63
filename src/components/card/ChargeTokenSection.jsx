import { useTranslation } from 'react-i18next';
import { useGetPolicyQuery } from '../../api/generated/api';
import ErrorNotice from '../common/ErrorNotice';
import ListSkeleton from '../common/ListSkeleton';
import SectionTitle from '../common/SectionTitle';
import ChargeTokenCard from './ChargeTokenCard';

/** An existing token stays visible after charging is turned off, so that it can be reported. */
export default function ChargeTokenSection({ query }) {
  const { t } = useTranslation('card');
  const { currentData: policy } = useGetPolicyQuery();
  const { currentData: chargeToken, error, isError, refetch } = query;

  if (chargeToken?.state === 'none' && !policy?.services.includes('charge')) {
    return null;
  }

  const placeholder = isError ? (
    <ErrorNotice
      error={error}
      action={{ label: t('common:actions.retry'), onPress: refetch }}
    />
  ) : (
    <ListSkeleton rowCount={1} />
  );

  return (
    <>
      <SectionTitle title={t('token.title')} />
      {chargeToken ? (
        <ChargeTokenCard key={chargeToken.id} chargeToken={chargeToken} />
      ) : (
        placeholder
      )}
    </>
  );
}
