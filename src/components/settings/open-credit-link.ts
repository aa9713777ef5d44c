import { Linking } from 'react-native';

import { showErrorToast } from '../feedback/show-toast.ts';

/** The licences ask for these links. The app itself requests neither address. */
const CREDIT_URLS = {
  map: 'https://www.openstreetmap.org/copyright',
  weather: 'https://open-meteo.com/',
};

export function openCreditLink(source: keyof typeof CREDIT_URLS): void {
  Linking.openURL(CREDIT_URLS[source]).catch(showErrorToast);
}
