import { OfflineMapsScreen } from '../../screens/offline/OfflineMapsScreen.tsx';

export const offlineScreens = { OfflineMaps: OfflineMapsScreen };
