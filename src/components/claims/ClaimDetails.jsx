import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CLAIM_STATUS_TONES } from '../../config/claims';
import useFormatters from '../../hooks/useFormatters';
import useReceiptFile from '../../hooks/useReceiptFile';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Notice from '../common/Notice';
import StatusBadge from '../common/StatusBadge';
import ValueRow from '../common/ValueRow';
import ReceiptPreview from './ReceiptPreview';

/** @param {{claim: import('../../api/generated/types').ClaimResponse}} props */
export default function ClaimDetails({ claim }) {
  const { t } = useTranslation('claims');
  const { formatDayTime } = useFormatters();
  const receiptQuery = useReceiptFile(claim, 'full');

  return (
    <>
      <Card hasDividers>
        <View>
          <ValueRow label={t('detail.status')}>
            <StatusBadge
              label={t(`statuses.${claim.status}`)}
              tone={CLAIM_STATUS_TONES[claim.status]}
            />
          </ValueRow>
          {claim.rejectReason && (
            <Notice
              tone="error"
              message={claim.rejectReason}
              style={styles.reason}
            />
          )}
        </View>
        <ValueRow
          label={t('detail.submittedAt')}
          value={formatDayTime(claim.submittedAt)}
        />
        {claim.reviewedAt && (
          <ValueRow
            label={t('detail.reviewedAt')}
            value={formatDayTime(claim.reviewedAt)}
          />
        )}
        {claim.note !== '' && (
          <ValueRow label={t('detail.note')} value={claim.note} />
        )}
      </Card>
      {claim.status === 'submitted' && (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          align="center"
          style={styles.footnote}
        >
          {t('detail.awaitingApproval')}
        </AppText>
      )}
      <ReceiptPreview query={receiptQuery} />
    </>
  );
}

const styles = StyleSheet.create({
  reason: { marginHorizontal: 12, marginBottom: 12 },
  footnote: { paddingHorizontal: 16 },
});
