import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import SectionTitle from '../common/SectionTitle';
import ValueRow from '../common/ValueRow';

/** `rows` are `{label, value, isHighlighted}`. */
export default function DetailTable({ title, rows }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.section}>
      <SectionTitle title={title} style={styles.title} />
      <View style={styles.table}>
        {rows.map(({ label, value, isHighlighted }, index) => (
          <ValueRow
            key={label}
            label={label}
            value={value}
            style={[
              styles.row,
              index > 0 && styles.dividedRow,
              isHighlighted && styles.highlightedRow,
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    section: { gap: 6 },
    title: { paddingHorizontal: 0, paddingTop: 2 },
    table: {
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: RADIUS.button,
      borderColor: colors.outlineVariant,
    },
    row: { minHeight: 0, paddingHorizontal: 14, paddingVertical: 9 },
    dividedRow: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
    highlightedRow: { backgroundColor: colors.surfaceSelected },
  });
