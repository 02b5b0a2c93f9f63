import { useTranslation } from 'react-i18next';
import ErrorState from '../../components/common/ErrorState';
import ListSkeleton from '../../components/common/ListSkeleton';
import NavyHeader from '../../components/layout/NavyHeader';
import ScrollScreen from '../../components/layout/ScrollScreen';
import TopBar from '../../components/layout/TopBar';
import LabelledRing from '../../components/sessions/LabelledRing';
import SessionOverview from '../../components/sessions/SessionOverview';
import useSessionQuery from '../../hooks/useSessionQuery';

export default function ActiveSessionScreen({ route }) {
  const { t } = useTranslation('sessions');
  const {
    currentData: session,
    error,
    isError,
    refetch,
  } = useSessionQuery(route.params.sessionId);

  if (session) {
    return <SessionOverview key={session.id} session={session} />;
  }
  if (isError) {
    return (
      <ScrollScreen topBar={<TopBar navigationIcon="collapse" />}>
        <ErrorState error={error} onRetry={refetch} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={
        <NavyHeader
          topBar={<TopBar isOnHeader navigationIcon="collapse" />}
          overlap={50}
        >
          <LabelledRing
            isIndeterminate
            kind="status"
            icon="timer-outline"
            value={t('loading')}
          />
        </NavyHeader>
      }
    >
      <ListSkeleton rowCount={2} />
    </ScrollScreen>
  );
}
