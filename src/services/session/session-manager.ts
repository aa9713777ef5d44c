import { resetActivity } from '../../api/activity-keys.ts';
import { readData, type Schemas } from '../../api/api-client.ts';
import { ApiError, NetworkError } from '../../api/api-errors.ts';
import type { RuntimeBase, RuntimeProcess } from '../../runtime/runtime-base.ts';
import {
  expireSession,
  restoreSession,
  selectOwnerId,
  setUser,
  type User,
} from '../../store/session/session-slice.ts';
import { watchState } from '../../store/watch-state.ts';
import { logError } from '../../utils/log-error.ts';
import { subscribeToResume } from '../connectivity/subscribe-to-resume.ts';
import { storedSession } from './stored-session.ts';

/** Removes what the phone holds of an account that signed out, was replaced or was deleted. */
type AccountCleanup = (account: { userId: string; isDeleted: boolean }) => void | Promise<void>;

/** Owns the token and the signed-in rider. Only a 401 or the rider ends a session. */
export class SessionManager implements RuntimeProcess {
  private readonly cleanups: AccountCleanup[] = [];
  private subscriptions: (() => void)[] = [];
  private token?: string;
  private deferredAction?: () => void;

  constructor(private readonly dependencies: RuntimeBase) {}

  async start(): Promise<void> {
    const { services, store } = this.dependencies;
    const session = (await storedSession.read()) ?? {};
    // The iOS keychain outlives an uninstall, so a token counts only beside its stored user.
    this.token = session.user && (await this.readStoredToken());
    store.dispatch(restoreSession(session));
    if (!this.token) store.dispatch(expireSession());

    this.subscriptions = [
      watchState(
        store,
        (state) => state.session,
        (value) => void storedSession.write(value).catch(logError),
      ),
      subscribeToResume(services.connectivity, () => void this.refreshUser()),
    ];
    void this.refreshUser();
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.token = undefined;
  }

  getToken(): string | undefined {
    return this.token;
  }

  registerCleanup(cleanup: AccountCleanup): void {
    this.cleanups.push(cleanup);
  }

  async signIn({ token, user }: Schemas['SessionDto']): Promise<void> {
    const { services, store, queryClient } = this.dependencies;
    const isOtherAccount = selectOwnerId(store.getState()) !== user.id;
    if (isOtherAccount) await this.clearAccount({ isDeleted: false });

    await services.tokenStorage.writeToken(token);
    this.token = token;
    // A kill just after a sign-out leaves that account's trips in the stored query cache.
    if (isOtherAccount) void resetActivity(queryClient);
    store.dispatch(setUser(user));
    void queryClient.invalidateQueries();
  }

  /** Works offline too. The token is then erased without being revoked. */
  async signOut(): Promise<void> {
    const headers = { Authorization: `Bearer ${this.token}` };
    await this.clearAccount({ isDeleted: false });
    this.dependencies.api.DELETE('/v1/auth/sessions/current', { headers }).catch(logLocalError);
  }

  /** Call it after the server has deleted the account. */
  removeDeletedAccount(): Promise<void> {
    return this.clearAccount({ isDeleted: true });
  }

  handleRejectedToken(token: string): void {
    if (token !== this.token) return;
    this.token = undefined;
    this.dependencies.store.dispatch(expireSession());
    this.dependencies.services.tokenStorage.removeToken().catch(logError);
  }

  /** Fetches the account again. Without an answer, the last known one stays. */
  async refreshUser(): Promise<void> {
    if (!this.token) return;
    await readData(this.dependencies.api.GET('/v1/me')).then(
      (user) => this.updateUser(user),
      logLocalError,
    );
  }

  /** Ignores a response that arrives after its account has signed out. */
  updateUser(user: User): void {
    const { store } = this.dependencies;
    if (store.getState().session.user?.id === user.id) store.dispatch(setUser(user));
  }

  /** Keeps the action that a guest tapped, for the sign-in screen to take. */
  deferAction(action: () => void): void {
    this.deferredAction = action;
  }

  takeDeferredAction(): (() => void) | undefined {
    const action = this.deferredAction;
    this.deferredAction = undefined;
    return action;
  }

  /** A keychain entry that cannot be decrypted must lead to sign-in, not prevent the launch. */
  private async readStoredToken(): Promise<string | undefined> {
    try {
      return await this.dependencies.services.tokenStorage.readToken();
    } catch (error) {
      logError(error);
      return undefined;
    }
  }

  private async clearAccount({ isDeleted }: { isDeleted: boolean }): Promise<void> {
    const { services, store, queryClient } = this.dependencies;
    const userId = selectOwnerId(store.getState());
    if (!userId) return;

    await services.tokenStorage.removeToken();
    this.token = undefined;
    store.dispatch(setUser(undefined));
    void queryClient.resetQueries();
    for (const cleanup of this.cleanups) await cleanup({ userId, isDeleted });
  }
}

/** A request that fails is routine on a phone; any other failure is a defect. */
function logLocalError(error: unknown): void {
  if (!(error instanceof NetworkError || error instanceof ApiError)) logError(error);
}
