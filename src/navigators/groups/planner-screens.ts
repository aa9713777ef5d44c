import { RoutePlannerScreen } from '../../screens/planner/RoutePlannerScreen.tsx';

export const plannerScreens = { RoutePlanner: RoutePlannerScreen };
