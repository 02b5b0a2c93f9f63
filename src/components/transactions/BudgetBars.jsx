import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SIZE } from '../../config/theme';
import useHasLargeText from '../../hooks/useHasLargeText';
import BudgetBar from './BudgetBar';

const MIN_GRID_WINDOW_WIDTH = 360;

/** Two columns; on a narrow phone or with large text, one scrolling row, so the list stays in view. */
export default function BudgetBars({ budgets }) {
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const isGrid = width >= MIN_GRID_WINDOW_WIDTH && !hasLargeText;

  const bars = budgets.map(budget => (
    <BudgetBar
      key={budget.service}
      budget={budget}
      style={isGrid ? styles.gridItem : styles.rowItem}
    />
  ));

  return isGrid ? (
    <View style={styles.grid}>{bars}</View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {bars}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  gridItem: { flexGrow: 1, flexBasis: '40%' },
  scrollView: { marginHorizontal: -SIZE.screenPadding },
  row: { flexGrow: 1, gap: 8, paddingHorizontal: SIZE.screenPadding },
  rowItem: { flexGrow: 1, minWidth: 176 },
});
