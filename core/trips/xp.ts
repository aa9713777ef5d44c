const METERS_PER_XP = 100;

/** Level n lasts for n times this much XP. */
const LEVEL_STEP_XP = 100;

interface LevelProgress {
  level: number;
  /** XP that the next level still needs. */
  remainingXp: number;
  /** The completed part of the level, from 0 to 1. */
  fraction: number;
}

export function computeTripXp(countedDistanceM: number): number {
  return Math.round(countedDistanceM / METERS_PER_XP);
}

export function computeLevel(xp: number): LevelProgress {
  let level = 1;
  let xpInLevel = xp;
  while (xpInLevel >= level * LEVEL_STEP_XP) {
    xpInLevel -= level * LEVEL_STEP_XP;
    level++;
  }
  const levelXp = level * LEVEL_STEP_XP;
  return { level, remainingXp: levelXp - xpInLevel, fraction: xpInLevel / levelXp };
}
