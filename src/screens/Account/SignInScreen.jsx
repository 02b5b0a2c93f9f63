import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useSignInMutation } from '../../api/generated/api';
import EmailField from '../../components/account/EmailField';
import PasswordField from '../../components/account/PasswordField';
import SignInHeader from '../../components/account/SignInHeader';
import SubmitButton from '../../components/common/SubmitButton';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Icon from '../../components/common/Icon';
import Notice from '../../components/common/Notice';
import WriteNotice from '../../components/common/WriteNotice';
import Touchable from '../../components/common/Touchable';
import ScrollScreen from '../../components/layout/ScrollScreen';
import { LANGUAGE_NAMES } from '../../config/languages';
import { SIZE } from '../../config/theme';
import useMagicLinkRequest from '../../hooks/useMagicLinkRequest';
import useSchemaForm from '../../hooks/useSchemaForm';
import { completeSignIn } from '../../services/auth';
import { selectSignOutReason } from '../../store/slices/authSlice';
import { emailSchema, signInSchema } from '../../utils/accountSchemas';

export default function SignInScreen({ navigation }) {
  const { t, i18n } = useTranslation('account');
  const dispatch = useDispatch();
  const signOutReason = useSelector(selectSignOutReason);
  const [signIn, signInRequest] = useSignInMutation();
  const [sendLink, linkRequest] = useMagicLinkRequest();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onValid: signInWithPassword,
  });
  const error = signInRequest.error ?? linkRequest.error;
  const otherLanguage = i18n.language === 'nl' ? 'en' : 'nl';

  async function signInWithPassword(credentials) {
    linkRequest.reset();
    const { data: tokens } = await signIn({ signInRequest: credentials });
    if (tokens) {
      await dispatch(completeSignIn(tokens));
    }
  }

  async function sendSignInLink() {
    signInRequest.reset();
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) {
      return;
    }
    const { email } = emailSchema.cast(form.getValues());
    const link = { email, purpose: 'sign_in' };
    if (await sendLink(link)) {
      navigation.navigate('CheckInbox', link);
    }
  }

  const openLinkRequest = purpose =>
    navigation.navigate('RequestLink', {
      purpose,
      email: form.getValues('email'),
    });

  return (
    <ScrollScreen header={<SignInHeader />} contentStyle={styles.content}>
      {signOutReason && (
        <Notice tone="primary" message={t(`signIn.reasons.${signOutReason}`)} />
      )}
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={() => form.clearErrors('email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label={t('signIn.forgotPassword')}
        variant="text"
        size="small"
        onPress={() => openLinkRequest('reset_password')}
        style={styles.forgotPassword}
      />
      <WriteNotice error={error} />
      <SubmitButton
        label={t('signIn.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <SubmitButton
        label={t('signIn.sendLink')}
        icon="email-outline"
        variant="tonal"
        isLoading={linkRequest.isLoading}
        onPress={sendSignInLink}
      />
      <Touchable
        aria-label={t('signIn.createAccount')}
        onPress={() => openLinkRequest('create_account')}
        style={styles.link}
      >
        <AppText color="onSurfaceVariant">{t('signIn.newHere')}</AppText>
        <AppText variant="bodyStrong" color="primary">
          {t('signIn.createAccount')}
        </AppText>
      </Touchable>
      <Touchable
        onPress={() => i18n.changeLanguage(otherLanguage)}
        style={[styles.link, styles.language]}
      >
        <Icon name="web" size={18} />
        <AppText color="onSurfaceVariant">
          {LANGUAGE_NAMES[otherLanguage]}
        </AppText>
      </Touchable>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingTop: 24 },
  forgotPassword: {
    alignSelf: 'flex-end',
    marginVertical: -8,
    paddingHorizontal: 0,
  },
  link: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 5,
    marginBottom: -10,
  },
  language: { alignSelf: 'center', marginTop: 'auto', paddingHorizontal: 16 },
});
