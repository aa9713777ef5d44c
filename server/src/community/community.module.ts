import { Module } from '@nestjs/common';

import { HazardsModule } from '../hazards/hazards.module.ts';
import { HeatmapModule } from '../heatmap/heatmap.module.ts';
import { NeighbourhoodsModule } from '../neighbourhoods/neighbourhoods.module.ts';
import { RegionsModule } from '../regions/regions.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { BlocksController } from './blocks/blocks.controller.ts';
import { BlocksRepository } from './blocks/blocks.repository.ts';
import { BlocksService } from './blocks/blocks.service.ts';
import { CityController } from './city/city.controller.ts';
import { CityRepository } from './city/city.repository.ts';
import { CityService } from './city/city.service.ts';
import { CommentsController } from './comments/comments.controller.ts';
import { CommentsRepository } from './comments/comments.repository.ts';
import { CommentsService } from './comments/comments.service.ts';
import { PostFeedbackController } from './posts/post-feedback.controller.ts';
import { PostFeedbackRepository } from './posts/post-feedback.repository.ts';
import { PostFeedbackService } from './posts/post-feedback.service.ts';
import { PostsController } from './posts/posts.controller.ts';
import { PostsRepository } from './posts/posts.repository.ts';
import { PostsService } from './posts/posts.service.ts';

@Module({
  imports: [HazardsModule, HeatmapModule, NeighbourhoodsModule, RegionsModule, TripsModule],
  controllers: [
    BlocksController,
    CityController,
    CommentsController,
    PostFeedbackController,
    PostsController,
  ],
  providers: [
    BlocksRepository,
    BlocksService,
    CityRepository,
    CityService,
    CommentsRepository,
    CommentsService,
    PostFeedbackRepository,
    PostFeedbackService,
    PostsRepository,
    PostsService,
  ],
})
export class CommunityModule {}
