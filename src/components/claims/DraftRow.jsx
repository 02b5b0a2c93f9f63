import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useGetDraftFileUriQuery } from '../../api/claimsApi';
import useDraftErrorMessage from '../../hooks/useDraftErrorMessage';
import useIsOnline from '../../hooks/useIsOnline';
import { toClaimFields } from '../../utils/claimSchema';
import ExpenseRow from './ExpenseRow';

const DRAFT_TONES = {
  unfinished: 'warning',
  queued: 'neutral',
  sending: 'neutral',
  refused: 'error',
};

export default function DraftRow({ draft }) {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const photoQuery = useGetDraftFileUriQuery(
    draft.values.receiptPath ?? skipToken,
  );
  const errorMessage = useDraftErrorMessage(draft);
  const isSending = useIsOnline() && draft.status === 'queued' && !draft.error;
  const status = isSending ? 'sending' : draft.status;

  return (
    <ExpenseRow
      fields={toClaimFields(draft.values)}
      thumbnailUri={photoQuery.currentData}
      badge={{ label: t(`draftStatuses.${status}`), tone: DRAFT_TONES[status] }}
      errorMessage={errorMessage}
      onPress={() => navigation.navigate('ClaimForm', { draftId: draft.id })}
    />
  );
}
