import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUnsentClaimCount } from '../../store/slices/claimDraftsSlice';
import Notice from '../common/Notice';

export default function UnsentClaimsNotice() {
  const { t } = useTranslation('account');
  const count = useSelector(selectUnsentClaimCount);

  return (
    count > 0 && (
      <Notice
        tone="error"
        icon="receipt-text-remove-outline"
        message={t('signOut.unsentClaims', { count })}
      />
    )
  );
}
