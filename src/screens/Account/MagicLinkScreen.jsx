import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { isRefusal } from '../../api/errors';
import { useRedeemMagicLinkMutation } from '../../api/generated/api';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ErrorState from '../../components/common/ErrorState';
import ScrollScreen from '../../components/layout/ScrollScreen';
import TopBar from '../../components/layout/TopBar';
import useErrorMessage from '../../hooks/useErrorMessage';
import { completeSignIn } from '../../services/auth';
import {
  magicLinkDismissed,
  selectMagicLinkCode,
} from '../../store/slices/authSlice';
import SplashScreen from './SplashScreen';

export default function MagicLinkScreen({ navigation }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const getErrorMessage = useErrorMessage();
  const code = useSelector(selectMagicLinkCode);
  const [redeemMagicLink, { error }] = useRedeemMagicLinkMutation();
  const hasStartedRef = useRef(false);

  const signInWithCode = useCallback(async () => {
    const { data: reply } = await redeemMagicLink({
      redeemMagicLinkRequest: { code },
    });
    if (reply) {
      await dispatch(completeSignIn(reply));
    }
  }, [code, dispatch, redeemMagicLink]);

  useEffect(() => {
    // The code is single-use, so a repeated effect must not send it again.
    if (!hasStartedRef.current) {
      hasStartedRef.current = true;
      signInWithCode();
    }
  }, [signInWithCode]);

  if (!error) {
    return <SplashScreen message={t('magicLink.signingIn')} />;
  }

  const dismissLink = () => dispatch(magicLinkDismissed());

  return (
    <ScrollScreen
      topBar={<TopBar navigationIcon="close" onNavigate={dismissLink} />}
      footer={
        <>
          {isRefusal(error) && (
            <Button
              label={t('magicLink.requestNew')}
              icon="email-outline"
              onPress={() =>
                navigation.navigate('RequestLink', { purpose: 'sign_in' })
              }
            />
          )}
          <Button
            label={t('magicLink.backToSignIn')}
            variant="text"
            onPress={dismissLink}
          />
        </>
      }
    >
      {isRefusal(error) ? (
        <EmptyState
          icon="link-variant-off"
          tone="warning"
          title={t('magicLink.refusedTitle')}
          message={getErrorMessage(error)}
        />
      ) : (
        <ErrorState error={error} onRetry={signInWithCode} />
      )}
    </ScrollScreen>
  );
}
