import { SavedPlacesScreen } from '../../screens/places/SavedPlacesScreen.tsx';
import { RoutePlannerScreen } from '../../screens/planner/RoutePlannerScreen.tsx';

export const plannerScreens = { RoutePlanner: RoutePlannerScreen, SavedPlaces: SavedPlacesScreen };
