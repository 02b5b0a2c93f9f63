import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useHasLargeText from '../../hooks/useHasLargeText';
import useThemedStyles from '../../hooks/useThemedStyles';
import AppText from '../common/AppText';

const STEPS = ['requested', 'shipped', 'active'];

export default function ChargeTokenProgress({ state }) {
  const { t } = useTranslation('card');
  const styles = useThemedStyles(createStyles);
  const hasLargeText = useHasLargeText();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('token.title')}
      aria-valuetext={t(`token.steps.${state}`)}
      style={[styles.steps, !hasLargeText && styles.inlineSteps]}
    >
      {STEPS.map((step, index) => {
        const isReached = index <= STEPS.indexOf(state);
        return (
          <View
            key={step}
            style={hasLargeText ? styles.stackedStep : styles.inlineStep}
          >
            <View style={[styles.bar, isReached && styles.reachedBar]} />
            <AppText
              variant={isReached ? 'captionStrong' : 'caption'}
              color={isReached ? 'onSurface' : 'onSurfaceVariant'}
            >
              {t(`token.steps.${step}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    steps: { gap: 6 },
    inlineSteps: { flexDirection: 'row' },
    inlineStep: { flex: 1, gap: 6 },
    stackedStep: { flexDirection: 'row', gap: 12 },
    bar: {
      minWidth: 5,
      minHeight: 5,
      borderRadius: 3,
      backgroundColor: colors.outlineVariant,
    },
    reachedBar: { backgroundColor: colors.primary },
  });
