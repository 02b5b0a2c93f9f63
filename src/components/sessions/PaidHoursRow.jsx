import { useTranslation } from 'react-i18next';
import { describeWeeklyHours } from '../../utils/openingHours';
import AppText from '../common/AppText';
import ValueRow from '../common/ValueRow';

export default function PaidHoursRow({ periods }) {
  const { t } = useTranslation('map');
  const lines = describeWeeklyHours(periods ?? [], t)
    .filter(({ hours }) => hours !== null)
    .map(({ days, hours }) => `${days} ${hours}`);

  return (
    <ValueRow label={t('sessions:paidHours')}>
      <AppText variant="captionStrong" align="right">
        {lines.join('\n') || t('sessions:unknown')}
      </AppText>
    </ValueRow>
  );
}
