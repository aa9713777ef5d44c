import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import type { ReactElement } from 'react';

const MATERIAL_PREFIX = 'material:';

type IoniconName = keyof typeof Ionicons.glyphMap;
type MaterialName = keyof typeof MaterialIcons.glyphMap;

/** An Ionicons name, or a prefixed Material Community name where Ionicons has no such icon. */
export type IconName = IoniconName | `material:${MaterialName}`;

interface Props {
  name: IconName;
  color: string;
  size?: number;
}

/** An icon is empty until its font has loaded, and the Google map rasterises a marker once. */
export function loadIconFonts(): Promise<void> {
  return loadAsync({ ...Ionicons.font, ...MaterialIcons.font });
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, color, size = 20 }: Props): ReactElement {
  if (name.startsWith(MATERIAL_PREFIX)) {
    const materialName = name.slice(MATERIAL_PREFIX.length) as MaterialName;
    return <MaterialIcons aria-hidden name={materialName} color={color} size={size} />;
  }
  return <Ionicons aria-hidden name={name as IoniconName} color={color} size={size} />;
}
