import ChangePasswordScreen from '../../screens/Account/ChangePasswordScreen';
import MyPolicyScreen from '../../screens/Account/MyPolicyScreen';
import ProfileScreen from '../../screens/Account/ProfileScreen';

export default [
  { name: 'Profile', component: ProfileScreen },
  { name: 'MyPolicy', component: MyPolicyScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
];
