import { useTranslation } from 'react-i18next';
import { useRequestChargeTokenMutation } from '../../api/cardApi';
import { useGetChargeTokenQuery } from '../../api/generated/api';
import DeliveryFields from '../../components/card/DeliveryFields';
import Notice from '../../components/common/Notice';
import SubmitButton from '../../components/common/SubmitButton';
import WriteNotice from '../../components/common/WriteNotice';
import ScrollScreen from '../../components/layout/ScrollScreen';
import TopBar from '../../components/layout/TopBar';
import useChargeTokenForm from '../../hooks/useChargeTokenForm';
import {
  deliverySchema,
  getDeliveryDefaults,
} from '../../utils/chargeTokenSchemas';

export default function ChargeTokenRequestScreen({ route }) {
  const { t } = useTranslation('card');
  const { currentData: chargeToken } = useGetChargeTokenQuery();
  const [requestToken, { error }] = useRequestChargeTokenMutation();
  const form = useChargeTokenForm({
    chargeToken,
    schema: deliverySchema,
    defaultValues: getDeliveryDefaults(route.params),
    onValid: tokenDeliveryRequest => requestToken({ tokenDeliveryRequest }),
    successMessage: t('request.success'),
  });

  return (
    <ScrollScreen
      topBar={<TopBar title={t('request.title')} />}
      footer={
        <>
          <WriteNotice error={error} />
          <SubmitButton
            label={t('request.confirm')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Notice
        tone="charge"
        icon="ev-station"
        message={t('request.description')}
      />
      <DeliveryFields
        form={form}
        companyAddress={chargeToken?.companyAddress}
      />
    </ScrollScreen>
  );
}
