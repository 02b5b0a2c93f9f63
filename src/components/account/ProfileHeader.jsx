import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useHasLargeText from '../../hooks/useHasLargeText';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import NavyHeader from '../layout/NavyHeader';
import TopBar from '../layout/TopBar';

export default function ProfileHeader({ user }) {
  const { t } = useTranslation('account');
  const hasLargeText = useHasLargeText();

  return (
    <NavyHeader
      topBar={<TopBar isOnHeader title={t('common:profile')} />}
      style={styles.content}
    >
      {!hasLargeText && <Avatar isLarge isOnHeader user={user} />}
      <View style={styles.texts}>
        <AppText variant="heading" color="onHeader">
          {user.name}
        </AppText>
        <AppText variant="caption" color="onHeaderVariant">
          {user.email}
        </AppText>
        <AppText variant="caption" color="onHeaderVariant">
          {t(`profile.roles.${user.role}`, { company: user.companyName })}
        </AppText>
      </View>
    </NavyHeader>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
});
