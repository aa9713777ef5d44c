import type { ColorScheme } from './palettes.ts';

const lightMapPalette = {
  land: '#F1F2EE',
  park: '#D3E8CD',
  water: '#B5D8EC',
  building: '#E4E5DF',
  street: '#FFFFFF',
  majorStreet: '#FFFFFF',
  cycleway: '#8FCBBD',
  railway: '#D3D6D0',
  label: '#5F6B68',
  routeCasing: '#FFFFFF',
  inactiveRoute: '#97A3A0',
};

export type MapPalette = typeof lightMapPalette;

const darkMapPalette: MapPalette = {
  land: '#131B1A',
  park: '#16291F',
  water: '#132A3A',
  building: '#1C2625',
  street: '#33403E',
  majorStreet: '#435250',
  cycleway: '#2A6A5F',
  railway: '#27312F',
  label: '#A5B3B0',
  routeCasing: '#0A100F',
  inactiveRoute: '#7C8B88',
};

export const MAP_PALETTES: Record<ColorScheme, MapPalette> = {
  light: lightMapPalette,
  dark: darkMapPalette,
};

/** The same in both schemes. */
export const MARKER_COLORS = {
  outline: '#FFFFFF',
  position: '#1A66D6',
  destination: '#C62F3E',
  poi: '#0B7568',
  hazard: '#F2C14E',
  onHazard: '#2B2105',
};
