import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SIZE } from '../../config/theme';
import useBudget from '../../hooks/useBudget';
import useHasLargeText from '../../hooks/useHasLargeText';
import useIsOnline from '../../hooks/useIsOnline';
import Button from '../common/Button';
import Divider from '../common/Divider';
import ScreenFooter from '../layout/ScreenFooter';
import BudgetLeftRow from './BudgetLeftRow';
import StartNotice from './StartNotice';

const MIN_ICON_WINDOW_WIDTH = 360;

/** The Location Detail sheet of a session `type`: scrolling options above a pinned Start button. */
export default function StartPanel({
  type,
  header,
  navigateButton,
  startIcon,
  isStarting,
  error,
  onStart,
  children,
}) {
  const { t } = useTranslation('sessions');
  const budget = useBudget(type);
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const { width } = useWindowDimensions();

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View style={styles.header}>{header}</View>
        {children}
      </ScrollView>
      <Divider />
      <ScreenFooter>
        <StartNotice type={type} error={error} />
        {budget && !error && isOnline && (
          <BudgetLeftRow
            label={t(`${type}.budgetLeft`)}
            availableCents={budget.availableCents}
            style={styles.budget}
          />
        )}
        <View style={[styles.actions, !hasLargeText && styles.inlineActions]}>
          <View>{navigateButton}</View>
          <Button
            label={t(`${type}.start`)}
            icon={width >= MIN_ICON_WINDOW_WIDTH ? startIcon : undefined}
            disabled={!isOnline || !onStart}
            isLoading={isStarting}
            onPress={onStart}
            style={!hasLargeText && styles.inlineStartButton}
          />
        </View>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 1 },
  header: { paddingHorizontal: SIZE.screenPadding, paddingBottom: 12 },
  budget: { minHeight: 0, paddingHorizontal: 2, paddingVertical: 2 },
  actions: { gap: 10 },
  inlineActions: { flexDirection: 'row' },
  inlineStartButton: { flex: 1 },
});
