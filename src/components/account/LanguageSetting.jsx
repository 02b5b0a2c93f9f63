import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../config/languages';
import useCurrentUser from '../../hooks/useCurrentUser';
import useIsOnline from '../../hooks/useIsOnline';
import useUpdateUser from '../../hooks/useUpdateUser';
import Card from '../common/Card';
import RadioRow from '../common/RadioRow';

export default function LanguageSetting() {
  const { t } = useTranslation('account');
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const updateUser = useUpdateUser();

  return (
    <Card hasDividers role="radiogroup" aria-label={t('profile.language')}>
      {Object.entries(LANGUAGE_NAMES).map(([locale, name]) => (
        <RadioRow
          key={locale}
          title={name}
          isSelected={locale === user.locale}
          disabled={!isOnline}
          onPress={() => updateUser({ locale })}
        />
      ))}
    </Card>
  );
}
