import { uniqBy } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';

import { computeBoundingBox, expandBoundingBox } from '../../../core/geo/bounding-box.ts';
import { getRuler } from '../../../core/geo/distance.ts';
import { toPosition } from '../../../core/geo/lat-lng.ts';
import { measurePolyline } from '../../../core/geo/polyline.ts';
import { locateHazardsOnLine, type LocatedHazard } from '../../../core/hazards/locate-hazards.ts';
import type { RuntimeBase, RuntimeProcess } from '../../runtime/runtime-base.ts';
import { selectVotableHazards } from '../../store/hazards/hazard-selectors.ts';
import { setHazardAlert, type Hazard } from '../../store/hazards/hazards-slice.ts';
import { selectIsRiding } from '../../store/ride/ride-slice.ts';
import { watchState } from '../../store/watch-state.ts';
import { describeHazardAhead } from '../../utils/describe-hazard.ts';
import { formatSpokenDistance } from '../../utils/format-spoken-distance.ts';
import type { RideController } from '../ride/ride-controller.ts';
import type { RideUpdate } from '../ride/ride-update.ts';
import type { HazardFeed } from './hazard-feed.ts';

const ALERT_DISTANCE_M = 150;

/** An alert stays this far past its hazard, so that the rider can vote after seeing it. */
const PASSED_DISTANCE_M = 20;

const WATCHED_RADIUS_M = 500;

interface Dependencies extends RuntimeBase {
  hazards: HazardFeed;
  ride: RideController;
}

/** Warns once per ride of each hazard ahead. Location fixes drive it, so it needs no screen. */
export class HazardAlerter implements RuntimeProcess {
  private subscriptions: (() => void)[] = [];
  private lastUpdate?: RideUpdate;
  private openAlerts: LocatedHazard<Hazard>[] = [];

  constructor(private readonly dependencies: Dependencies) {}

  async start(): Promise<void> {
    const { store, hazards, ride } = this.dependencies;
    this.subscriptions = [
      ride.subscribe((update) => {
        this.lastUpdate = update;
        hazards.watchArea(expandBoundingBox(computeBoundingBox([update.fix]), WATCHED_RADIUS_M));
        this.updateAlerts();
      }),
      watchState(store, selectVotableHazards, () => this.updateAlerts()),
      watchState(store, selectIsRiding, () => {
        this.lastUpdate = undefined;
        this.setOpenAlerts([]);
      }),
    ];
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  closeAlert(hazardId: string): void {
    this.setOpenAlerts(this.openAlerts.filter(({ hazard }) => hazard.id !== hazardId));
  }

  private updateAlerts(): void {
    const { store, ride } = this.dependencies;
    const course = this.lastUpdate && getCourse(this.lastUpdate);
    if (!course) return;

    const hazards = selectVotableHazards(store.getState());
    const upcomingHazards = locateHazardsOnLine(hazards, course.line, course.progressM).filter(
      ({ distanceM }) => distanceM > -PASSED_DISTANCE_M,
    );
    const newAlerts = upcomingHazards.filter(
      ({ hazard, distanceM }) =>
        distanceM > 0 && distanceM <= ALERT_DISTANCE_M && !ride.hasAlerted(hazard.id),
    );
    if (newAlerts.length > 0) this.announceAlerts(newAlerts);

    const openIds = [...this.openAlerts, ...newAlerts].map(({ hazard }) => hazard.id);
    this.setOpenAlerts(upcomingHazards.filter(({ hazard }) => openIds.includes(hazard.id)));
  }

  private announceAlerts(alerts: LocatedHazard<Hazard>[]): void {
    const { store, services, ride } = this.dependencies;
    const { units, voice } = store.getState().settings;
    for (const { hazard } of alerts) ride.recordAlert(hazard.id);

    services.haptics.playAlert();
    for (const alert of uniqBy(alerts, ({ hazard }) => hazard.type)) {
      const text = describeHazardAhead(alert, formatSpokenDistance(alert.distanceM, units));
      if (voice) ride.speak(text);
      else AccessibilityInfo.announceForAccessibility(text);
    }
  }

  private setOpenAlerts(alerts: LocatedHazard<Hazard>[]): void {
    this.openAlerts = alerts;
    this.dependencies.store.dispatch(setHazardAlert(alerts.at(0)));
  }
}

/** Without a route to follow, the rider is expected to continue straight ahead. */
function getCourse({ routeProgress, fix, heading }: RideUpdate): RideUpdate['routeProgress'] {
  if (routeProgress || heading === undefined) return routeProgress;
  const points = [-WATCHED_RADIUS_M, WATCHED_RADIUS_M].map((distanceM) => {
    const [lng, lat] = getRuler(fix.lat).destination(toPosition(fix), distanceM, heading);
    return { lat, lng };
  });
  return { line: measurePolyline(points), progressM: WATCHED_RADIUS_M };
}
