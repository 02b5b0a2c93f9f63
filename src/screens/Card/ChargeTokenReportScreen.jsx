import { useTranslation } from 'react-i18next';
import { useReportChargeTokenMutation } from '../../api/cardApi';
import { useGetChargeTokenQuery } from '../../api/generated/api';
import DeliveryFields from '../../components/card/DeliveryFields';
import IncidentFields from '../../components/card/IncidentFields';
import Notice from '../../components/common/Notice';
import SubmitButton from '../../components/common/SubmitButton';
import WriteNotice from '../../components/common/WriteNotice';
import ScrollScreen from '../../components/layout/ScrollScreen';
import TopBar from '../../components/layout/TopBar';
import useChargeTokenForm from '../../hooks/useChargeTokenForm';
import {
  getDeliveryDefaults,
  reportSchema,
} from '../../utils/chargeTokenSchemas';
import { getAmsterdamDate } from '../../utils/dates';

export default function ChargeTokenReportScreen() {
  const { t } = useTranslation('card');
  const { currentData: chargeToken } = useGetChargeTokenQuery();
  const [reportToken, { error }] = useReportChargeTokenMutation();
  const form = useChargeTokenForm({
    chargeToken,
    schema: reportSchema,
    defaultValues: {
      reason: '',
      incidentDate: getAmsterdamDate(),
      ...getDeliveryDefaults(chargeToken),
    },
    onValid: tokenReportRequest => reportToken({ tokenReportRequest }),
    successMessage: t('report.success'),
  });

  return (
    <ScrollScreen
      topBar={<TopBar title={t('report.title')} />}
      footer={
        <>
          <WriteNotice error={error} />
          <SubmitButton
            variant="danger"
            icon="lock"
            label={t('report.submit')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Notice
        tone="primary"
        icon="shield-check-outline"
        message={t('report.description')}
      />
      <IncidentFields control={form.control} />
      <DeliveryFields
        form={form}
        companyAddress={chargeToken?.companyAddress}
      />
    </ScrollScreen>
  );
}
