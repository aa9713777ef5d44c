import type { ReactElement } from 'react';
import { View } from 'react-native';

export function NavigationScreen(): ReactElement {
  return <View />;
}
