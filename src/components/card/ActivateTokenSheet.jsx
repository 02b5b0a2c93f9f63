import { useTranslation } from 'react-i18next';
import { useActivateChargeTokenMutation } from '../../api/cardApi';
import usePlatform from '../../hooks/usePlatform';
import useSchemaForm from '../../hooks/useSchemaForm';
import useToast from '../../hooks/useToast';
import { activationSchema } from '../../utils/chargeTokenSchemas';
import AppText from '../common/AppText';
import FormTextField from '../common/FormTextField';
import ModalSheet from '../common/ModalSheet';
import SubmitButton from '../common/SubmitButton';
import WriteNotice from '../common/WriteNotice';

const MAX_PRINTED_NUMBER_LENGTH = 64;

export default function ActivateTokenSheet({ isVisible, onDismiss }) {
  const { t } = useTranslation('card');
  const { haptics } = usePlatform();
  const showToast = useToast();
  const [activateToken, { error }] = useActivateChargeTokenMutation();

  async function handleValid(tokenActivationRequest) {
    const result = await activateToken({ tokenActivationRequest });
    haptics.triggerFeedback(result.error ? 'error' : 'success');
    if (!result.error) {
      onDismiss();
      showToast(t('activation.success'));
    }
  }

  const { control, isSubmitting, submitForm } = useSchemaForm({
    schema: activationSchema,
    defaultValues: { printedNumber: '' },
    onValid: handleValid,
  });

  return (
    <ModalSheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={t('activation.title')}
      footer={
        <>
          <WriteNotice error={error} />
          <SubmitButton
            label={t('activation.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <AppText color="onSurfaceVariant">{t('activation.description')}</AppText>
      <FormTextField
        control={control}
        name="printedNumber"
        label={t('activation.printedNumber')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_PRINTED_NUMBER_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </ModalSheet>
  );
}
