import { createGuidance, updateGuidance, type Guidance } from '../../../core/guidance/guidance.ts';
import { createGuidedRoute, type GuidedRoute } from '../../../core/guidance/guided-route.ts';
import type { Motion } from '../../../core/guidance/motion.ts';
import { isPromptCurrent } from '../../../core/guidance/prompts.ts';
import { avoidWayAhead, createRerouteRequest } from '../../../core/guidance/reroute-request.ts';
import {
  getRiderPose,
  getRouteProgress,
  type RiderPose,
  type RouteProgress,
} from '../../../core/guidance/route-progress.ts';
import type { RouteRequest } from '../../../core/routing/route-request.ts';
import { hasErrorCode, isTransientError } from '../../api/api-errors.ts';
import { i18n } from '../../i18n/i18n.ts';
import type { RerouteStatus } from '../../store/ride/ride-slice.ts';
import type { AppStore } from '../../store/store.ts';
import type { RoutePlanner } from '../routing/route-planner.ts';
import { describePrompt } from './describe-prompt.ts';
import type { RidePlan } from './ride-plan.ts';
import type { VoiceQueue } from './voice-queue.ts';

const REROUTE_INTERVAL_MS = 15_000;

export type RouteChange = 'avoid-way-ahead' | 'skip-stop';

interface Dependencies {
  store: AppStore;
  router: RoutePlanner;
  voice: VoiceQueue;
  onNewPlan: (plan: RidePlan) => void;
  /** Called when the state changes between two fixes. */
  onChange: () => void;
}

/** Guides the rider along a plan, and replaces the plan when they leave it. */
export class RouteFollower {
  route: GuidedRoute;
  rerouteStatus?: RerouteStatus;

  private guidance: Guidance;
  private motion?: Motion;
  private pendingRequest?: AbortController;
  private nextRerouteTime = 0;

  constructor(
    private readonly dependencies: Dependencies,
    public plan: RidePlan,
    progressM: number,
  ) {
    this.route = createGuidedRoute(plan.route);
    this.guidance = createGuidance(progressM);
  }

  getProgress(): RouteProgress {
    return getRouteProgress(this.route, this.guidance.position);
  }

  getPose(motion: Motion): RiderPose {
    return getRiderPose(this.route, this.guidance.position, motion);
  }

  handleMotion(motion: Motion): void {
    this.motion = motion;
    this.guidance = updateGuidance(this.route, this.guidance, motion);
    this.speakPrompts();

    if (!this.isOffRoute()) this.rerouteStatus = undefined;
    else if (!this.pendingRequest && motion.fix.t >= this.nextRerouteTime) this.reroute(motion);
  }

  /** Rejects, and keeps the current route, if no other can be planned. */
  async changeRoute(change: RouteChange, motion: Motion): Promise<void> {
    const request = this.createRequest(motion);
    const plan = await this.requestPlan(
      change === 'skip-stop'
        ? { ...request, stops: request.stops?.slice(1) }
        : avoidWayAhead(request, this.route.line, this.guidance.position.progressM),
    );
    this.followPlan(plan);
  }

  stop(): void {
    this.pendingRequest?.abort();
  }

  private isOffRoute(): boolean {
    return this.guidance.position.status === 'off-route';
  }

  private speakPrompts(): void {
    const { store, voice } = this.dependencies;
    const { route } = this;
    for (const prompt of this.guidance.prompts) {
      voice.enqueue({
        text: describePrompt(prompt, store.getState().settings.units),
        isCurrent: () => route === this.route && isPromptCurrent(prompt, this.guidance.position),
        isUrgent: prompt.kind === 'maneuver',
      });
    }
  }

  private reroute(motion: Motion): void {
    this.nextRerouteTime = motion.fix.t + REROUTE_INTERVAL_MS;
    this.rerouteStatus ??= 'pending';
    // The outcome no longer matters if the rider has returned to the route meanwhile.
    this.requestPlan(this.createRequest(motion)).then(
      (plan) => this.isOffRoute() && this.followPlan(plan),
      (error: unknown) => this.isOffRoute() && this.reportRerouteFailure(error),
    );
  }

  private reportRerouteFailure(error: unknown): void {
    const status = isTransientError(error) ? 'offline' : 'failed';
    const wasReplaced = this.pendingRequest !== undefined;
    if (wasReplaced || status === this.rerouteStatus) return;
    this.rerouteStatus = status;
    this.dependencies.voice.enqueue({
      text: i18n.t(`ride.reroute.${status}`),
      isCurrent: () => this.isOffRoute(),
    });
    this.dependencies.onChange();
  }

  private createRequest(motion: Motion): RouteRequest {
    return createRerouteRequest(this.plan.request, motion, this.getProgress().unvisitedStopCount);
  }

  private async requestPlan(request: RouteRequest): Promise<RidePlan> {
    this.pendingRequest?.abort();
    const controller = new AbortController();
    this.pendingRequest = controller;
    try {
      const route = await this.dependencies.router.planRoute(request, controller.signal);
      return { ...this.plan, request, route };
    } catch (error) {
      // A session that expires during a Cool ride must not leave the rider without a route.
      if (request.mode !== 'cool' || !hasErrorCode(error, 'PLUS_REQUIRED')) throw error;
      return await this.requestPlan({ ...request, mode: 'safe' });
    } finally {
      if (this.pendingRequest === controller) this.pendingRequest = undefined;
    }
  }

  private followPlan(plan: RidePlan): void {
    this.plan = plan;
    this.route = createGuidedRoute(plan.route);
    this.guidance = createGuidance();
    if (this.motion) this.handleMotion(this.motion);
    this.dependencies.onNewPlan(plan);
    this.dependencies.onChange();
  }
}
