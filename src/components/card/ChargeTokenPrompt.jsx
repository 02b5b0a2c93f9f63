import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRequestChargeTokenMutation } from '../../api/cardApi';
import useChargeTokenPrompt from '../../hooks/useChargeTokenPrompt';
import useCurrentUser from '../../hooks/useCurrentUser';
import usePlatform from '../../hooks/usePlatform';
import useToast from '../../hooks/useToast';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import ModalSheet from '../common/ModalSheet';
import Notice from '../common/Notice';
import SubmitButton from '../common/SubmitButton';
import WriteNotice from '../common/WriteNotice';

export default function ChargeTokenPrompt() {
  const { t } = useTranslation('card');
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const { companyName } = useCurrentUser();
  const showToast = useToast();
  const { chargeToken, isVisible, dismissPrompt } = useChargeTokenPrompt();
  const [requestToken, { error, isLoading }] = useRequestChargeTokenMutation();

  async function handleRequest() {
    const result = await requestToken({
      tokenDeliveryRequest: { addressKind: 'company' },
    });
    haptics.triggerFeedback(result.error ? 'error' : 'success');
    if (!result.error) {
      dismissPrompt();
      showToast(t('request.success'));
    }
  }

  function openRequestForm() {
    dismissPrompt();
    navigation.navigate('ChargeTokenRequest', { addressKind: 'home' });
  }

  if (!chargeToken) {
    return null;
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      onDismiss={dismissPrompt}
      footer={
        <>
          <WriteNotice error={error} />
          <SubmitButton
            label={t('request.submit')}
            isLoading={isLoading}
            onPress={handleRequest}
          />
          <Button
            variant="text"
            label={t('common:actions.later')}
            onPress={dismissPrompt}
          />
        </>
      }
    >
      <EmptyState
        isCompact
        icon="ev-station"
        tone="charge"
        title={t('prompt.title')}
        message={t('prompt.message', { companyName })}
        style={styles.introduction}
      />
      <Notice
        tone="primary"
        icon="truck-delivery-outline"
        message={t('prompt.delivery', chargeToken.companyAddress)}
        action={{ label: t('prompt.sendHome'), onPress: openRequestForm }}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 12, paddingHorizontal: 4, paddingVertical: 4 },
});
