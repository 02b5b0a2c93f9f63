import { useTranslation } from 'react-i18next';
import { END_TIME_PERMISSIONS } from '../../hooks/useEndTimeReminder';
import useMissingPermission from '../../hooks/useMissingPermission';
import Notice from '../common/Notice';

/** Warns that the notification before the end time will not arrive, or may be late. */
export default function EndTimePermissionNotice() {
  const { t } = useTranslation('sessions');
  const { missingName, requestMissingPermission } =
    useMissingPermission(END_TIME_PERMISSIONS);

  if (!missingName) {
    return null;
  }
  return (
    <Notice
      icon="bell-off-outline"
      message={t(`endTime.missing.${missingName}`)}
      action={{ label: t('endTime.allow'), onPress: requestMissingPermission }}
    />
  );
}
