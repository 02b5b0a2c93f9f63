import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SIZE } from '../../config/theme';
import useBudget from '../../hooks/useBudget';
import useCurrentStartError from '../../hooks/useCurrentStartError';
import useHasLargeText from '../../hooks/useHasLargeText';
import useIsOnline from '../../hooks/useIsOnline';
import Divider from '../common/Divider';
import ScreenFooter from '../layout/ScreenFooter';
import LocationActions from '../map/LocationActions';
import BudgetLeftRow from '../common/BudgetLeftRow';
import StartNotice from './StartNotice';

/** The Location Detail sheet of a session `type`: scrolling options above a pinned Start button. */
export default function StartPanel({
  type,
  header,
  navigateButton,
  startIcon,
  isStarting,
  error: lastError,
  onStart,
  children,
}) {
  const { t } = useTranslation('sessions');
  const budget = useBudget(type);
  const error = useCurrentStartError(type, lastError);
  const hasLargeText = useHasLargeText();
  const isOnline = useIsOnline();

  const budgetRow = budget && !error && isOnline && (
    <BudgetLeftRow
      label={t(`common:budget.leftByService.${type}`)}
      availableCents={budget.availableCents}
      style={!hasLargeText && styles.budget}
    />
  );

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View style={styles.header}>{header}</View>
        {children}
        {hasLargeText && budgetRow}
      </ScrollView>
      <Divider />
      <ScreenFooter>
        <StartNotice type={type} error={error} />
        {!hasLargeText && budgetRow}
        <LocationActions
          navigateButton={navigateButton}
          label={t(`${type}.start`)}
          icon={startIcon}
          disabled={!isOnline || !onStart}
          isLoading={isStarting}
          onPress={onStart}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 1 },
  header: { paddingHorizontal: SIZE.screenPadding, paddingBottom: 12 },
  budget: { minHeight: 0, paddingHorizontal: 2, paddingVertical: 2 },
});
