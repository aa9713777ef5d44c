import type { RuntimeBase, RuntimeProcess } from '../../runtime/runtime-base.ts';
import { setUser, type User } from '../../store/session/session-slice.ts';

export class SessionManager implements RuntimeProcess {
  private token?: string;

  constructor(private readonly dependencies: RuntimeBase) {}

  async start(): Promise<void> {
    this.token = await this.dependencies.services.tokenStorage.readToken();
  }

  stop(): void {
    this.token = undefined;
  }

  getToken(): string | undefined {
    return this.token;
  }

  async signIn({ token, user }: { token: string; user: User }): Promise<void> {
    await this.dependencies.services.tokenStorage.writeToken(token);
    this.token = token;
    this.dependencies.store.dispatch(setUser(user));
  }

  handleRejectedToken(token: string): void {
    if (token !== this.token) return;
    this.token = undefined;
    this.dependencies.store.dispatch(setUser(undefined));
  }
}
