import { Module } from '@nestjs/common';
import { AttachedController } from './attached.controller.ts';
import { CommentsService } from './comments.service.ts';
import { PhotosService } from './photos.service.ts';

@Module({
  controllers: [AttachedController],
  providers: [CommentsService, PhotosService],
})
export class AttachedModule {}
