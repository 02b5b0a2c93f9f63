import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SubmitButton from '../../components/common/SubmitButton';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import WriteNotice from '../../components/common/WriteNotice';
import ScrollScreen from '../../components/layout/ScrollScreen';
import TopBar from '../../components/layout/TopBar';
import useMagicLinkRequest from '../../hooks/useMagicLinkRequest';
import useNow from '../../hooks/useNow';
import useToast from '../../hooks/useToast';

const RESEND_DELAY_SECONDS = 30;

export default function CheckInboxScreen({ navigation, route }) {
  const { email, purpose } = route.params;
  const { t } = useTranslation('account');
  const showToast = useToast();
  const [sendLink, { error, isLoading }] = useMagicLinkRequest();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds =
    RESEND_DELAY_SECONDS - Math.floor((useNow() - sentAtMs) / 1000);

  async function resendLink() {
    if (await sendLink({ email, purpose })) {
      setSentAtMs(Date.now());
      showToast(t('checkInbox.resent'));
    }
  }

  return (
    <ScrollScreen
      topBar={<TopBar />}
      footer={
        <>
          <WriteNotice error={error} />
          <SubmitButton
            label={
              remainingSeconds > 0
                ? t('checkInbox.resendIn', { seconds: remainingSeconds })
                : t('checkInbox.resend')
            }
            variant="tonal"
            disabled={remainingSeconds > 0}
            isLoading={isLoading}
            onPress={resendLink}
          />
          <Button
            label={t('checkInbox.changeAddress')}
            variant="text"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <EmptyState
        icon="email-fast-outline"
        title={t('checkInbox.title')}
        message={t('checkInbox.message', { email })}
      >
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('checkInbox.hint')}
        </AppText>
      </EmptyState>
    </ScrollScreen>
  );
}
