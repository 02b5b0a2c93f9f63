export const SERVICE_ICONS = {
  fuel: 'gas-station',
  charge: 'lightning-bolt',
  park: 'parking',
  garage: 'garage-variant',
  wash: 'car-wash',
  expense: 'receipt-text-outline',
};

/** Every service, in display order. */
export const SERVICES = Object.keys(SERVICE_ICONS);

export const SERVICE_BY_LOCATION_TYPE = {
  fuel: 'fuel',
  charge: 'charge',
  park_zone: 'park',
  garage: 'garage',
  wash: 'wash',
};
