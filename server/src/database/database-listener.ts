import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';

import { InjectConfig, type DatabaseConfig } from '../config/server-config.ts';
import { connectClient } from './connect-client.ts';

const RECONNECT_DELAY_MS = 1000;

interface ChannelSubscriber {
  onNotification: (payload: string) => void | Promise<void>;
  /** Called after a lost connection is restored. Notifications sent in between are lost. */
  onReconnect: () => void | Promise<void>;
}

/** Receives PostgreSQL notifications on one dedicated connection, which it keeps open. */
@Injectable()
export class DatabaseListener implements OnApplicationShutdown {
  private readonly logger = new Logger(DatabaseListener.name);
  private readonly subscriptions: { channel: string; subscriber: ChannelSubscriber }[] = [];
  private connection?: Promise<pg.Client>;
  private reconnectTimer?: NodeJS.Timeout;
  private isClosed = false;

  constructor(@InjectConfig() private readonly config: DatabaseConfig) {}

  async subscribe(channel: string, subscriber: ChannelSubscriber): Promise<void> {
    this.subscriptions.push({ channel, subscriber });
    await this.listenToChannel(channel);
  }

  async onApplicationShutdown(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.connection?.then((client) => client.end(), this.logError);
  }

  private async listenToChannel(channel: string): Promise<void> {
    this.connection ??= this.openConnection();
    await (await this.connection).query(`LISTEN ${pg.escapeIdentifier(channel)}`);
  }

  private async openConnection(): Promise<pg.Client> {
    const client = await connectClient(this.config.DATABASE_URL);
    client.on('error', this.logError);
    client.on('end', () => this.scheduleReconnect());
    client.on('notification', (notification) => {
      for (const { channel, subscriber } of this.subscriptions) {
        if (channel !== notification.channel) continue;
        this.runCallback(() => subscriber.onNotification(notification.payload ?? ''));
      }
    });
    return client;
  }

  private scheduleReconnect(): void {
    this.connection = undefined;
    clearTimeout(this.reconnectTimer);
    if (this.isClosed) return;
    this.reconnectTimer = setTimeout(() => void this.restoreSubscriptions(), RECONNECT_DELAY_MS);
  }

  private async restoreSubscriptions(): Promise<void> {
    try {
      for (const { channel, subscriber } of this.subscriptions) {
        await this.listenToChannel(channel);
        this.runCallback(subscriber.onReconnect);
      }
    } catch (error) {
      this.logError(error);
      this.scheduleReconnect();
    }
  }

  private runCallback(callback: () => void | Promise<void>): void {
    Promise.resolve().then(callback).catch(this.logError);
  }

  private readonly logError = (error: unknown): void => this.logger.warn(String(error));
}
