import type { ScreenScenarios } from './screen-scenario.ts';

export const hazardScenarios: ScreenScenarios = {};
