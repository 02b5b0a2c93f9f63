import { useTranslation } from 'react-i18next';
import { CLAIM_CATEGORY_ICONS } from '../../config/claims';
import useFormatters from '../../hooks/useFormatters';
import AmountHero from '../layout/AmountHero';

export default function ClaimHero({ claim }) {
  const { t } = useTranslation('claims');
  const { formatDate, formatEuroCents } = useFormatters();

  return (
    <AmountHero
      icon={CLAIM_CATEGORY_ICONS[claim.category]}
      amount={formatEuroCents(claim.amountCents)}
      title={t(`categories.${claim.category}`)}
      subtitle={formatDate(claim.date)}
    />
  );
}
