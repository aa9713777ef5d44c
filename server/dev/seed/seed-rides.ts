import type { INestApplicationContext } from '@nestjs/common';

export async function seedRides(app: INestApplicationContext): Promise<void> {
  await app.init();
}
