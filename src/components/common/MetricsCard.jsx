import { StyleSheet, View } from 'react-native';
import useHasLargeText from '../../hooks/useHasLargeText';
import useThemedStyles from '../../hooks/useThemedStyles';
import AppText from './AppText';
import Card from './Card';
import ValueRow from './ValueRow';

/** @param {{metrics: {label: string, value: import('react').ReactNode}[]}} props */
export default function MetricsCard({ metrics, style }) {
  const styles = useThemedStyles(createStyles);
  const hasLargeText = useHasLargeText();

  if (hasLargeText) {
    return (
      <Card hasDividers style={style}>
        {metrics.map(({ label, value }) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
      </Card>
    );
  }

  return (
    <Card style={[styles.card, style]}>
      {metrics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={[styles.metric, index > 0 && styles.separated]}
        >
          <AppText variant="subheading" align="center">
            {value}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', paddingVertical: 17 },
    metric: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
    separated: { borderLeftWidth: 1, borderLeftColor: colors.outlineVariant },
  });
