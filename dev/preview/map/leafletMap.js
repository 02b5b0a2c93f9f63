import { createContext } from 'react';

export const LeafletMapContext = createContext(null);

export const toLatLng = ({ latitude, longitude }) => [latitude, longitude];
