import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BackgroundLocationSetting from '../../components/account/BackgroundLocationSetting';
import DeleteAccountDialog from '../../components/account/DeleteAccountDialog';
import EditNameSheet from '../../components/account/EditNameSheet';
import LanguageSetting from '../../components/account/LanguageSetting';
import ProfileHeader from '../../components/account/ProfileHeader';
import SignOutDialog from '../../components/account/SignOutDialog';
import SubmitButton from '../../components/common/SubmitButton';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import OfflineNotice from '../../components/common/OfflineNotice';
import SectionTitle from '../../components/common/SectionTitle';
import ScrollScreen from '../../components/layout/ScrollScreen';
import MapsAppSetting from '../../components/map/MapsAppSetting';
import useCurrentUser from '../../hooks/useCurrentUser';
import usePlatform from '../../hooks/usePlatform';

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { config } = usePlatform();
  const user = useCurrentUser();
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);

  return (
    <ScrollScreen header={<ProfileHeader user={user} />}>
      <OfflineNotice message={t('profile.offline')} />
      <Card hasDividers>
        <ListRow
          hasChevron
          icon="shield-check-outline"
          title={t('policy.title')}
          subtitle={t('profile.policySubtitle')}
          onPress={() => navigation.navigate('MyPolicy')}
        />
        <MapsAppSetting />
      </Card>

      <SectionTitle title={t('profile.language')} />
      <LanguageSetting />

      <SectionTitle title={t('profile.privacy')} />
      <BackgroundLocationSetting />

      <SectionTitle title={t('profile.account')} />
      <Card hasDividers>
        <ListRow
          hasChevron
          icon="account-outline"
          title={t('profile.editName')}
          onPress={() => setOpenModal('name')}
        />
        <ListRow
          hasChevron
          icon="key-outline"
          title={t(
            user.hasPassword ? 'password.changeTitle' : 'password.setTitle',
          )}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Card>
      <Button
        label={t('signOut.action')}
        icon="logout"
        variant="tonal"
        onPress={() => setOpenModal('signOut')}
      />
      <SubmitButton
        label={t('deleteAccount.action')}
        variant="dangerText"
        size="small"
        onPress={() => setOpenModal('deletion')}
      />
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('profile.version', { version: config.appVersion })}
      </AppText>

      <EditNameSheet isVisible={openModal === 'name'} onDismiss={closeModal} />
      <SignOutDialog
        isVisible={openModal === 'signOut'}
        onDismiss={closeModal}
      />
      <DeleteAccountDialog
        isVisible={openModal === 'deletion'}
        onDismiss={closeModal}
      />
    </ScrollScreen>
  );
}
