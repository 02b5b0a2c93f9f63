import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import useHasLargeText from '../../hooks/useHasLargeText';
import usePlatform from '../../hooks/usePlatform';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import IconButton from '../common/IconButton';

const MS_PER_MINUTE = 60000;
const STEP_MINUTES = 15;
const DURATION_MINUTES = [60, 120, 240];
const EXTENSION_MINUTES = [30, 60, 120];

export const NO_END_TIME = { presetId: null, endsAt: null };

/** Returns an ISO timestamp, rounded down to the whole minute that the picker displays. */
function addMinutes(time, minuteCount) {
  const epochMinutes = Math.floor(new Date(time).getTime() / MS_PER_MINUTE);
  return new Date((epochMinutes + minuteCount) * MS_PER_MINUTE).toISOString();
}

/**
 * `value` is `{presetId, endsAt}`. The duration presets count from `extendsFrom` if it is given,
 * otherwise from now. `paidUntil` is the OpeningChange at which the zone's paid hours end.
 */
export default function EndTimePicker({
  value,
  extendsFrom,
  paidUntil,
  onChange,
}) {
  const { t } = useTranslation('sessions');
  const { formatDay, formatDuration, formatTime } = useFormatters();
  const { permissions, crashReporter } = usePlatform();
  const hasLargeText = useHasLargeText();

  function selectPreset(presetId, endsAt) {
    // The notification before the end time needs this permission.
    permissions
      .requestPermission('notifications')
      .catch(crashReporter.captureException);
    onChange({ presetId, endsAt });
  }

  const moveEndTime = minuteCount =>
    onChange({ presetId: null, endsAt: addMinutes(value.endsAt, minuteCount) });

  return (
    <View style={styles.picker}>
      <View style={styles.titleRow}>
        <AppText color="onSurfaceVariant">{t('endTime.label')}</AppText>
        {value.endsAt && (
          <View style={[styles.stepper, hasLargeText && styles.wideStepper]}>
            <IconButton
              icon="minus-circle-outline"
              color="primary"
              label={t('endTime.earlier')}
              disabled={
                Date.parse(value.endsAt) - Date.now() <=
                (STEP_MINUTES + 1) * MS_PER_MINUTE
              }
              onPress={() => moveEndTime(-STEP_MINUTES)}
            />
            <View accessible aria-live="polite">
              <AppText variant="label" align="center">
                {formatTime(value.endsAt)}
              </AppText>
              <AppText variant="badge" color="onSurfaceVariant" align="center">
                {formatDay(value.endsAt)}
              </AppText>
            </View>
            <IconButton
              icon="plus-circle-outline"
              color="primary"
              label={t('endTime.later')}
              onPress={() => moveEndTime(STEP_MINUTES)}
            />
          </View>
        )}
      </View>
      <ChipGroup isScrollable label={t('endTime.label')} style={styles.presets}>
        <Chip
          label={t('endTime.off')}
          isSelected={!value.endsAt}
          onPress={() => onChange(NO_END_TIME)}
        />
        {(extendsFrom ? EXTENSION_MINUTES : DURATION_MINUTES).map(
          minuteCount => (
            <Chip
              key={minuteCount}
              label={`${extendsFrom ? '+' : ''}${formatDuration(minuteCount * 60)}`}
              isSelected={value.presetId === minuteCount}
              onPress={() =>
                selectPreset(
                  minuteCount,
                  addMinutes(extendsFrom ?? Date.now(), minuteCount),
                )
              }
            />
          ),
        )}
        {paidUntil && (
          <Chip
            label={t('endTime.at', { time: formatTime(paidUntil.timestamp) })}
            isSelected={value.presetId === 'paidUntil'}
            onPress={() => selectPreset('paidUntil', paidUntil.timestamp)}
          />
        )}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingBottom: 7 },
  titleRow: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingLeft: SIZE.screenPadding,
    paddingRight: 4,
  },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  wideStepper: {
    width: '100%',
    justifyContent: 'space-evenly',
    paddingRight: 12,
    paddingVertical: 8,
  },
  presets: { marginTop: -4 },
});
