import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ErrorNotice from '../../components/common/ErrorNotice';
import ScrollScreen from '../../components/layout/ScrollScreen';
import TopBar from '../../components/layout/TopBar';
import { signOut } from '../../services/auth';
import { deleteDrafts } from '../../services/localData';
import { selectUnsentClaimCount } from '../../store/slices/claimDraftsSlice';

export default function OtherUserDraftsScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const count = useSelector(selectUnsentClaimCount);
  const [error, setError] = useState(null);

  return (
    <ScrollScreen
      topBar={<TopBar navigationIcon={null} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('otherUserDrafts.delete')}
            variant="danger"
            onPress={() => dispatch(deleteDrafts()).catch(setError)}
          />
          <Button
            label={t('otherUserDrafts.keep')}
            variant="text"
            onPress={() => dispatch(signOut({ keepsDrafts: true }))}
          />
        </>
      }
    >
      <EmptyState
        icon="receipt-text-clock-outline"
        tone="warning"
        title={t('otherUserDrafts.title', { count })}
        message={t('otherUserDrafts.message', { count })}
      />
    </ScrollScreen>
  );
}
