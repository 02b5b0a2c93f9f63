import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '../../api/generated/api';
import useCurrentUser from '../../hooks/useCurrentUser';
import useSchemaForm from '../../hooks/useSchemaForm';
import { nameSchema } from '../../utils/accountSchemas';
import ModalSheet from '../common/ModalSheet';
import WriteNotice from '../common/WriteNotice';
import NameField from './NameField';
import SubmitButton from '../common/SubmitButton';

export default function EditNameSheet({ isVisible, onDismiss }) {
  const { t } = useTranslation('account');
  const { name } = useCurrentUser();
  const [updateMe, { error, reset: resetRequest }] = useUpdateMeMutation();
  const {
    control,
    submitForm,
    isSubmitting,
    reset: resetForm,
  } = useSchemaForm({
    schema: nameSchema,
    defaultValues: { name },
    onValid: saveName,
  });

  async function saveName(values) {
    const result = await updateMe({ updateUserRequest: values });
    if (!result.error) {
      onDismiss();
    }
  }

  function discardChanges() {
    resetForm({ name });
    resetRequest();
    onDismiss();
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      title={t('profile.editName')}
      onDismiss={discardChanges}
      footer={
        <SubmitButton
          label={t('common:actions.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <NameField control={control} onSubmitEditing={submitForm} />
      <WriteNotice error={error} />
    </ModalSheet>
  );
}
