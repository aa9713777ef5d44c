import type { Writable } from 'node:stream';

import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';

import { containsPoint, type BoundingBox } from '../../../core/geo/bounding-box.ts';
import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { HEARTBEAT_INTERVAL_MS } from '../../../core/hazards/hazard-stream.ts';
import { DatabaseListener } from '../database/database-listener.ts';
import { HAZARD_CHANNEL } from './hazards.service.ts';

const HEARTBEAT = ': heartbeat\n\n';

/** A client with more unsent data than this is dropped. It reconnects and fetches the list. */
export const MAX_BUFFERED_BYTES = 64 * 1024;

/** Sends each changed hazard, as a server-sent event, to the clients whose box contains it. */
@Injectable()
export class HazardStreamService implements OnModuleInit, OnModuleDestroy {
  private readonly boxesByClient = new Map<Writable, BoundingBox>();
  private isClosed = false;

  constructor(private readonly listener: DatabaseListener) {}

  async onModuleInit(): Promise<void> {
    await this.listener.subscribe(HAZARD_CHANNEL, {
      onNotification: (payload) => this.broadcastHazard(payload),
      // Changes were missed. A client fetches the list again whenever it reconnects.
      onReconnect: () => this.disconnectClients(),
    });
  }

  onModuleDestroy(): void {
    this.isClosed = true;
    this.disconnectClients();
  }

  addClient(client: Writable, bbox: BoundingBox): void {
    // A client can disconnect, or the shutdown begin, while the guards wait for the database.
    if (this.isClosed || client.destroyed) {
      client.destroy();
      return;
    }
    this.boxesByClient.set(client, bbox);
    client.once('close', () => this.boxesByClient.delete(client));
    writeFrame(client, HEARTBEAT);
  }

  @Interval(HEARTBEAT_INTERVAL_MS)
  sendHeartbeats(): void {
    for (const client of this.boxesByClient.keys()) writeFrame(client, HEARTBEAT);
  }

  private broadcastHazard(hazardJson: string): void {
    const position = JSON.parse(hazardJson) as LatLng;
    const frame = `data: ${hazardJson}\n\n`;
    for (const [client, bbox] of this.boxesByClient) {
      if (containsPoint(bbox, position)) writeFrame(client, frame);
    }
  }

  private disconnectClients(): void {
    for (const client of this.boxesByClient.keys()) {
      // An orderly end would wait for a stalled client to read its backlog.
      if (client.writableLength > 0) client.destroy();
      else client.end();
    }
    this.boxesByClient.clear();
  }
}

function writeFrame(client: Writable, frame: string): void {
  if (client.writableLength > MAX_BUFFERED_BYTES) client.destroy();
  else client.write(frame);
}
