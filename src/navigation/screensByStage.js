import AccountUnavailableScreen from '../screens/Account/AccountUnavailableScreen';
import CheckInboxScreen from '../screens/Account/CheckInboxScreen';
import InviteCodeScreen from '../screens/Account/InviteCodeScreen';
import MagicLinkScreen from '../screens/Account/MagicLinkScreen';
import OtherUserDraftsScreen from '../screens/Account/OtherUserDraftsScreen';
import RequestLinkScreen from '../screens/Account/RequestLinkScreen';
import ResetPasswordScreen from '../screens/Account/ResetPasswordScreen';
import SignInScreen from '../screens/Account/SignInScreen';
import WelcomeScreen from '../screens/Account/WelcomeScreen';
import MainTabs from './MainTabs';
import accountScreens from './stacks/accountScreens';
import cardScreens from './stacks/cardScreens';
import claimsScreens from './stacks/claimsScreens';
import mapScreens from './stacks/mapScreens';
import sessionsScreens from './stacks/sessionsScreens';
import transactionsScreens from './stacks/transactionsScreens';

const LINK_REQUEST_SCREENS = [
  { name: 'RequestLink', component: RequestLinkScreen },
  { name: 'CheckInbox', component: CheckInboxScreen },
];

/** The only screens that exist in each stage of `useAccountStage`. The first one opens. */
export const SCREENS_BY_STAGE = {
  signedOut: [
    { name: 'SignIn', component: SignInScreen },
    ...LINK_REQUEST_SCREENS,
  ],
  magicLinkOpened: [
    { name: 'MagicLink', component: MagicLinkScreen },
    ...LINK_REQUEST_SCREENS,
  ],
  userUnavailable: [
    { name: 'AccountUnavailable', component: AccountUnavailableScreen },
  ],
  otherUserDrafts: [
    { name: 'OtherUserDrafts', component: OtherUserDraftsScreen },
  ],
  passwordReset: [{ name: 'ResetPassword', component: ResetPasswordScreen }],
  unnamed: [{ name: 'Welcome', component: WelcomeScreen }],
  unlinked: [{ name: 'InviteCode', component: InviteCodeScreen }],
  linked: [
    { name: 'Tabs', component: MainTabs },
    ...mapScreens,
    ...sessionsScreens,
    ...transactionsScreens,
    ...claimsScreens,
    ...cardScreens,
    ...accountScreens,
  ],
};
