import { StyleSheet } from 'react-native';
import { SIZE } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import SectionTitle from '../common/SectionTitle';

export default function MonthHeading({ month, spentCents }) {
  const { formatEuroCents, formatMonth } = useFormatters();
  return (
    <SectionTitle
      title={formatMonth(month)}
      detail={formatEuroCents(spentCents)}
      style={styles.heading}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    marginHorizontal: SIZE.screenPadding,
    paddingTop: 14,
    paddingBottom: 6,
  },
});
