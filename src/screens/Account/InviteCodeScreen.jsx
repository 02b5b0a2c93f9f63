import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useLinkCompanyMutation } from '../../api/generated/api';
import AuthStep from '../../components/account/AuthStep';
import DeleteAccountDialog from '../../components/account/DeleteAccountDialog';
import SubmitButton from '../../components/common/SubmitButton';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import FormTextField from '../../components/common/FormTextField';
import useCurrentUser from '../../hooks/useCurrentUser';
import useSchemaForm from '../../hooks/useSchemaForm';
import { signOut } from '../../services/auth';
import { inviteCodeSchema } from '../../utils/accountSchemas';

const MAX_CODE_LENGTH = 100;

export default function InviteCodeScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { email } = useCurrentUser();
  const [linkCompany, { error }] = useLinkCompanyMutation();
  const [isDeletionVisible, setIsDeletionVisible] = useState(false);
  const { control, submitForm, isSubmitting } = useSchemaForm({
    schema: inviteCodeSchema,
    defaultValues: { inviteCode: '' },
    onValid: values => linkCompany({ linkCompanyRequest: values }),
  });

  return (
    <AuthStep
      title={t('inviteCode.title')}
      message={t('inviteCode.message')}
      error={error}
      footer={
        <SubmitButton
          label={t('inviteCode.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
      secondaryContent={
        <>
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {t('inviteCode.signedInAs', { email })}
          </AppText>
          <View style={styles.accountActions}>
            <Button
              label={t('signOut.action')}
              variant="text"
              size="small"
              onPress={() => dispatch(signOut())}
            />
            <Button
              label={t('deleteAccount.action')}
              variant="dangerText"
              size="small"
              onPress={() => setIsDeletionVisible(true)}
            />
          </View>
          <DeleteAccountDialog
            isVisible={isDeletionVisible}
            onDismiss={() => setIsDeletionVisible(false)}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="inviteCode"
        label={t('fields.inviteCode')}
        helperText={t('inviteCode.help')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_CODE_LENGTH}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </AuthStep>
  );
}

const styles = StyleSheet.create({
  accountActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
