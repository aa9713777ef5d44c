import type { ScreenScenarios } from './screen-scenario.ts';

export const weatherScenarios: ScreenScenarios = {};
