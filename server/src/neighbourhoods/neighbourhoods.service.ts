import { HttpStatus, Injectable } from '@nestjs/common';

import { ApiError } from '../common/api-error.ts';
import { createSlug } from '../region-import/create-slug.ts';
import type { NeighbourhoodDto, NeighbourhoodQueryDto } from './dto/neighbourhood.dto.ts';
import { NeighbourhoodsRepository } from './neighbourhoods.repository.ts';

@Injectable()
export class NeighbourhoodsService {
  constructor(private readonly repository: NeighbourhoodsRepository) {}

  listNeighbourhoods({ query = '', lat, lng }: NeighbourhoodQueryDto): Promise<NeighbourhoodDto[]> {
    // An id holds the slugs of both names, so matching it ignores case and accents.
    return this.repository.searchByIdPart(createSlug(query), { lat, lng });
  }

  async assertExists(id: string): Promise<void> {
    if (await this.repository.findById(id)) return;
    const message = 'neighbourhoodId must be the id of an imported neighbourhood';
    throw new ApiError(HttpStatus.UNPROCESSABLE_ENTITY, 'NEIGHBOURHOOD_NOT_FOUND', message);
  }
}
