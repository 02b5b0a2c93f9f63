import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZE } from '../../config/theme';
import { PLATE_COUNTRY_CODES } from '../../utils/licensePlates';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import FormTextField from '../common/FormTextField';

export default function LicensePlateFields({ control, autoFocus, onSubmit }) {
  const { t } = useTranslation('sessions');
  const { field: country } = useController({ control, name: 'countryCode' });

  return (
    <>
      <FormTextField
        control={control}
        name="licensePlate"
        label={t('plates.new')}
        helperText={t('plates.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        maxLength={20}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <ChipGroup
        isScrollable
        label={t('plates.country')}
        style={styles.countries}
      >
        {PLATE_COUNTRY_CODES.map(countryCode => (
          <Chip
            key={countryCode}
            label={countryCode}
            isSelected={countryCode === country.value}
            onPress={() => country.onChange(countryCode)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  countries: { marginHorizontal: -SIZE.screenPadding },
});
