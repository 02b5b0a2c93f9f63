import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import OfflinePrefetch from '../components/account/OfflinePrefetch';
import SignedInEffects from '../components/account/SignedInEffects';
import SwitchAccountDialog from '../components/account/SwitchAccountDialog';
import ChargeTokenPrompt from '../components/card/ChargeTokenPrompt';
import ClaimSync from '../components/claims/ClaimSync';
import SessionEffects from '../components/sessions/SessionEffects';
import useAccountStage from '../hooks/useAccountStage';
import { CurrentUserContext } from '../hooks/useCurrentUser';
import RootNavigator from './RootNavigator';
import usePendingRoute from './usePendingRoute';

const createNavigationTheme = ({ dark, colors }) => ({
  ...DefaultTheme,
  dark,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.outlineVariant,
  },
});

export default function AppNavigation() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const { stage, user } = useAccountStage();
  usePendingRoute(navigationRef, stage === 'linked');

  return (
    <CurrentUserContext value={user}>
      <NavigationContainer ref={navigationRef} theme={navigationTheme}>
        <RootNavigator stage={stage} />
        {user && <SignedInEffects />}
        {user && <SwitchAccountDialog />}
        {stage === 'linked' && (
          <>
            <SessionEffects />
            <ClaimSync />
            <OfflinePrefetch />
            <ChargeTokenPrompt />
          </>
        )}
      </NavigationContainer>
    </CurrentUserContext>
  );
}
