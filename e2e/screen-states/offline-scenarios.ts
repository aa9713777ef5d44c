import type { ScreenScenarios } from './screen-scenario.ts';

export const offlineScenarios: ScreenScenarios = {};
