import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import Divider from './Divider';

const insertDividers = children =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

export default function Card({
  isPadded = false,
  hasDividers = false,
  style,
  children,
  ...viewProps
}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View
      style={[styles.card, isPadded && styles.padded, style]}
      {...viewProps}
    >
      {hasDividers ? insertDividers(children) : children}
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    card: {
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    padded: { padding: 16 },
  });
