import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../common/Card';
import ConfirmDialog from '../common/ConfirmDialog';
import FormTextField from '../common/FormTextField';
import RadioRow from '../common/RadioRow';
import SectionTitle from '../common/SectionTitle';

const MAX_LINE_LENGTH = 100;
const MAX_POSTAL_CODE_LENGTH = 10;

function HomeAddressFields({ form }) {
  const { t } = useTranslation('card');

  const getFieldProps = name => ({
    control: form.control,
    name: `homeAddress.${name}`,
    label: t(`delivery.${name}`),
    autoCapitalize: 'words',
    autoCorrect: false,
    maxLength: MAX_LINE_LENGTH,
  });
  const getReturnKeyProps = nextName => ({
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(`homeAddress.${nextName}`),
  });

  return (
    <>
      <FormTextField
        {...getFieldProps('address')}
        {...getReturnKeyProps('postalCode')}
        autoComplete="address-line1"
      />
      <FormTextField
        {...getFieldProps('postalCode')}
        {...getReturnKeyProps('city')}
        autoComplete="postal-code"
        autoCapitalize="characters"
        maxLength={MAX_POSTAL_CODE_LENGTH}
      />
      <FormTextField
        {...getFieldProps('city')}
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        returnKeyType="done"
      />
    </>
  );
}

/** `form` comes from useChargeTokenForm. */
export default function DeliveryFields({ form, companyAddress }) {
  const { t } = useTranslation('card');
  const { field } = useController({
    control: form.control,
    name: 'addressKind',
  });

  return (
    <>
      <SectionTitle title={t('delivery.title')} />
      <Card hasDividers role="radiogroup" aria-label={t('delivery.title')}>
        <RadioRow
          icon="domain"
          title={t('delivery.company')}
          subtitle={t('delivery.fullAddress', companyAddress)}
          isSelected={field.value === 'company'}
          onPress={() => field.onChange('company')}
        />
        <RadioRow
          icon="home-outline"
          title={t('delivery.home')}
          subtitle={t('delivery.homeHint')}
          isSelected={field.value === 'home'}
          onPress={() => field.onChange('home')}
        />
      </Card>
      {field.value === 'home' && <HomeAddressFields form={form} />}
      <ConfirmDialog
        {...form.discardGuard}
        isDestructive
        title={t('delivery.discard.title')}
        message={t('delivery.discard.message')}
        confirmLabel={t('delivery.discard.confirm')}
        cancelLabel={t('delivery.discard.cancel')}
      />
    </>
  );
}
