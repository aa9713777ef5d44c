import type { INestApplicationContext } from '@nestjs/common';

export async function seedHazards(app: INestApplicationContext): Promise<void> {
  await app.init();
}
