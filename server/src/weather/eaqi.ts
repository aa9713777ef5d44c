/** Upper bounds of levels 1 to 5 in µg/m³, from the 2024 revision of the index. */
const UPPER_BOUNDS = {
  pm25: [5, 15, 50, 90, 140],
  pm10: [15, 45, 120, 195, 270],
  no2: [10, 25, 60, 100, 150],
  o3: [60, 100, 120, 160, 180],
};

type Pollutant = keyof typeof UPPER_BOUNDS;

/** In µg/m³. */
export type Concentrations = Record<Pollutant, number | null>;

/** Returns the European Air Quality Index, 1 to 6, which the worst known pollutant decides. */
export function computeEaqi(concentrations: Concentrations): number | null {
  const levels = (Object.keys(UPPER_BOUNDS) as Pollutant[]).flatMap((pollutant) => {
    const value = concentrations[pollutant];
    if (value === null) return [];
    return 1 + UPPER_BOUNDS[pollutant].filter((bound) => value > bound).length;
  });
  return levels.length > 0 ? Math.max(...levels) : null;
}
