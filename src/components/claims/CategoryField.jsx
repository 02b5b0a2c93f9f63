import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CLAIM_CATEGORY_ICONS } from '../../config/claims';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import FieldMessage from '../common/FieldMessage';
import SectionTitle from '../common/SectionTitle';

export default function CategoryField({ control, disabled }) {
  const { t } = useTranslation('claims');
  const { field, fieldState } = useController({ control, name: 'category' });

  return (
    <View>
      <SectionTitle title={t('form.category')} style={styles.title} />
      <ChipGroup label={t('form.category')}>
        {Object.entries(CLAIM_CATEGORY_ICONS).map(([category, icon]) => (
          <Chip
            key={category}
            icon={icon}
            label={t(`categories.${category}`)}
            isSelected={field.value === category}
            disabled={disabled}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipGroup>
      <FieldMessage
        errorText={fieldState.error && t(fieldState.error.message)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 2, paddingBottom: 8 },
});
