import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CLAIM_STATUS_TONES } from '../../config/claims';
import useReceiptFile from '../../hooks/useReceiptFile';
import ExpenseRow from './ExpenseRow';

/** @param {{claim: import('../../api/generated/types').ClaimResponse}} props */
export default function ClaimRow({ claim }) {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const thumbnailQuery = useReceiptFile(claim, 'thumbnail');

  return (
    <ExpenseRow
      fields={claim}
      thumbnailUri={thumbnailQuery.currentData}
      badge={{
        label: t(`statuses.${claim.status}`),
        tone: CLAIM_STATUS_TONES[claim.status],
      }}
      errorMessage={claim.rejectReason}
      onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id })}
    />
  );
}
