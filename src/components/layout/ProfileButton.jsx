import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useCurrentUser from '../../hooks/useCurrentUser';
import Avatar from '../common/Avatar';
import Touchable from '../common/Touchable';

export default function ProfileButton({ isOnHeader = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();

  return (
    <Touchable
      aria-label={t('profile')}
      onPress={() => navigation.navigate('Profile')}
      style={styles.button}
    >
      <Avatar user={user} isOnHeader={isOnHeader} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: 4 },
});
