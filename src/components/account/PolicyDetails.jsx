import { useTranslation } from 'react-i18next';
import { SERVICE_ICONS, SERVICES } from '../../config/services';
import useCurrentUser from '../../hooks/useCurrentUser';
import useFormatters from '../../hooks/useFormatters';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import SectionTitle from '../common/SectionTitle';

function BudgetRow({ budget: { service, limitCents, availableCents } }) {
  const { t } = useTranslation();
  const { formatEuroCents } = useFormatters();
  const formatAmount = cents =>
    formatEuroCents(cents, { trimsWholeEuros: true });
  const isExhausted = availableCents <= 0;

  return (
    <ListRow
      accessible
      icon={SERVICE_ICONS[service]}
      tone={service}
      title={t(`serviceNames.${service}`)}
      subtitle={
        isExhausted
          ? t('budget.usedUp')
          : t('budget.left', { amount: formatAmount(availableCents) })
      }
      subtitleColor={isExhausted ? 'error' : 'onSurfaceVariant'}
      value={formatAmount(limitCents)}
    />
  );
}

export default function PolicyDetails({ policy, budgets, isOwnPolicy }) {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  const { companyName, role } = useCurrentUser();
  const excludedServices = SERVICES.filter(
    service => !policy.services.includes(service),
  );

  return (
    <>
      <Card>
        <ListRow
          accessible
          icon="domain"
          title={companyName}
          subtitle={t(
            role === 'admin' ? 'policy.updatedForAdmin' : 'policy.updated',
            { date: formatDate(policy.updatedAt) },
          )}
        />
      </Card>

      <SectionTitle title={t('policy.where')} />
      <Card>
        <ListRow
          accessible
          icon="earth"
          title={t(`policy.regions.${policy.region}.name`)}
          subtitle={t(`policy.regions.${policy.region}.countries`)}
        />
      </Card>

      <SectionTitle title={t('policy.services')} />
      <Card hasDividers>
        {budgets.items.map(budget => (
          <BudgetRow key={budget.service} budget={budget} />
        ))}
        {excludedServices.map(service => (
          <ListRow
            key={service}
            accessible
            icon={SERVICE_ICONS[service]}
            tone="neutral"
            title={t(`common:serviceNames.${service}`)}
            titleColor="onSurfaceVariant"
            subtitle={t(
              isOwnPolicy
                ? 'policy.notIncluded'
                : 'policy.notIncludedForDriver',
            )}
            trailing={<Icon name="lock-outline" size={20} />}
          />
        ))}
      </Card>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('policy.resetsOn', { date: formatDate(budgets.resetDate) })}
      </AppText>
    </>
  );
}
