import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import useIsOnline from '../../hooks/useIsOnline';
import { joinTexts } from '../../utils/joinTexts';
import { estimateCostCents } from '../../utils/sessionEstimates';
import { isFailedStatus } from '../../utils/sessionStatus';
import AppText from '../common/AppText';
import SessionEstimate from './SessionEstimate';
import SessionTimer from './SessionTimer';

// The bar has a fixed height; the session screen shows the same facts at any font scale.
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

function RunningSummary({ session }) {
  const { t } = useTranslation('sessions');

  if (!useIsOnline()) {
    return t('bar.offline');
  }
  return (
    <>
      <SessionTimer session={session} />
      {estimateCostCents(session, Date.now()) !== null && (
        <>
          {` · ${t('bar.about')} `}
          <SessionEstimate session={session} />
        </>
      )}
    </>
  );
}

export default function SessionBarTexts({ session, status }) {
  const { t } = useTranslation('sessions');
  const { formatNumber } = useFormatters();
  const { type, kwh, location } = session;
  const isActive = status === 'active';
  const locationName =
    type === 'park'
      ? t('map:zoneTitle', { zoneCode: location.zoneCode })
      : (location?.name ?? t('unlistedCharger'));
  const activeTitle = joinTexts([
    t(`${type}.title`),
    location?.zoneCode && t('bar.zone', { zoneCode: location.zoneCode }),
    kwh !== null && `${formatNumber(kwh, 1, 1)} kWh`,
  ]);

  return (
    <View style={styles.texts}>
      <AppText variant="bodyStrong" color="onSolid" {...LINE_PROPS}>
        {isActive ? activeTitle : t(`${type}.status.${status}`)}
      </AppText>
      <AppText
        variant="caption"
        color={isFailedStatus(status) ? 'onSolid' : 'onHeaderVariant'}
        {...LINE_PROPS}
      >
        {isActive ? <RunningSummary session={session} /> : locationName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
