import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/theme';
import useConnectorTexts from '../../hooks/useConnectorTexts';
import useFormatters from '../../hooks/useFormatters';
import useNow from '../../hooks/useNow';
import usePlatform from '../../hooks/usePlatform';
import useThemedStyles from '../../hooks/useThemedStyles';
import { joinTexts } from '../../utils/joinTexts';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import StatusBadge from '../common/StatusBadge';
import Touchable from '../common/Touchable';

const AGE_INTERVAL_MS = 30000;
const STATUS_TONES = {
  available: 'success',
  occupied: 'warning',
  offline: 'neutral',
};
const TYPE_ICONS = {
  type1: 'ev-plug-type1',
  type2: 'ev-plug-type2',
  ccs: 'ev-plug-ccs2',
  chademo: 'ev-plug-chademo',
  domestic: 'power-socket-de',
  other: 'power-plug-outline',
};

function StatusAge({ timestamp }) {
  const { formatAge } = useFormatters();
  useNow(AGE_INTERVAL_MS);

  return (
    <AppText variant="caption" color="onSurfaceVariant">
      {formatAge(timestamp)}
    </AppText>
  );
}

function ConnectorRow({ connector, isSelected, onSelect }) {
  const { t } = useTranslation('sessions');
  const styles = useThemedStyles(createStyles);
  const { haptics } = usePlatform();
  const texts = useConnectorTexts();

  function selectConnector() {
    haptics.triggerFeedback('selection');
    onSelect(connector.id);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={selectConnector}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Icon
        name={TYPE_ICONS[connector.type]}
        size={32}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
      />
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="bodyStrong">
            {joinTexts([
              texts.formatType(connector.type),
              texts.formatPower(connector.kw),
            ])}
          </AppText>
          <StatusBadge
            label={t(`connectors.status.${connector.status}`)}
            tone={STATUS_TONES[connector.status]}
          />
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="onSurfaceVariant">
            {joinTexts([
              texts.formatEvseNumber(connector.evseNumber),
              texts.formatEnergyPrice(connector),
            ])}
          </AppText>
          <StatusAge timestamp={connector.statusUpdatedAt} />
        </View>
        {isSelected &&
          connector.fees.map((fee, index) => (
            <AppText key={index} variant="captionStrong">
              {texts.formatFee(fee, connector.currency)}
            </AppText>
          ))}
        {!connector.canStartRemotely && (
          <AppText variant="captionStrong" color="warning">
            {t('connectors.tokenOnly')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export default memo(ConnectorRow);

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 11,
      paddingVertical: 9,
      borderWidth: 1,
      borderRadius: RADIUS.input,
      borderColor: colors.outlineVariant,
    },
    selectedRow: {
      paddingHorizontal: 10,
      paddingVertical: 8,
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.surfaceSelected,
    },
    content: { flex: 1, gap: 1 },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 6,
    },
  });
