import { mixed, object, string } from 'yup';
import { getAmsterdamDate } from './dates';

const POSTAL_CODE_PATTERN = /^[1-9]\d{3}\s*[A-Z]{2}$/i;
const EMPTY_ADDRESS = { address: '', postalCode: '', city: '' };

const homeAddressSchema = object({
  address: string()
    .trim()
    .matches(/[A-Z].*\d/i, 'card:validation.addressInvalid'),
  postalCode: string()
    .trim()
    .matches(POSTAL_CODE_PATTERN, 'card:validation.postalCodeInvalid'),
  city: string().trim().required('card:validation.cityRequired'),
});

export const deliverySchema = object({
  addressKind: string().oneOf(['company', 'home']),
  homeAddress: mixed().when('addressKind', {
    is: 'home',
    then: () => homeAddressSchema,
    otherwise: schema => schema.strip(),
  }),
});

export const reportSchema = deliverySchema.shape({
  reason: string().required('card:validation.reasonRequired'),
  incidentDate: string().test(
    'notInFuture',
    'card:validation.dateInFuture',
    date => date <= getAmsterdamDate(),
  ),
});

export const activationSchema = object({
  printedNumber: string()
    .trim()
    .required('card:validation.printedNumberRequired'),
});

/** A replacement goes where the current token went, unless the user changes that. */
export const getDeliveryDefaults = ({ addressKind, deliveryAddress } = {}) => ({
  addressKind: addressKind ?? 'company',
  homeAddress: (addressKind === 'home' && deliveryAddress) || EMPTY_ADDRESS,
});
