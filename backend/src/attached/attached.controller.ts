import {
  commentSchema,
  newCommentSchema,
  photoSchema,
  type Comment,
  type NewComment,
  type Photo,
} from '@flatmate/core';
import { Body, Controller, Delete, Get, Post, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import {
  Answers,
  CurrentCaller,
  IdParam,
  TakesFile,
} from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { CommentsService } from './comments.service.ts';
import { PhotosService } from './photos.service.ts';

@Controller()
export class AttachedController {
  constructor(
    private readonly comments: CommentsService,
    private readonly photos: PhotosService,
  ) {}

  @Post('ledger/entries/:id/comments')
  @Answers('Comment on an expense or a payment', commentSchema, 201)
  addComment(
    @CurrentCaller() caller: Caller,
    @IdParam() entryId: string,
    @Body({ schema: newCommentSchema }) comment: NewComment,
  ): Promise<Comment> {
    return this.comments.add(caller, entryId, comment);
  }

  @Delete('comments/:id')
  @Answers('Delete a comment')
  deleteComment(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<void> {
    return this.comments.delete(caller, id);
  }

  @Post('ledger/entries/:id/photos')
  @TakesFile('photo')
  @Answers('Add a JPEG to an expense or a payment', photoSchema, 201)
  addPhoto(
    @CurrentCaller() caller: Caller,
    @IdParam() entryId: string,
    @Body() jpeg: Buffer,
  ): Promise<Photo> {
    return this.photos.add(caller, entryId, jpeg);
  }

  @Get('photos/:id')
  @ApiProduces('image/jpeg')
  @Answers('Fetch a photo', z.string())
  async photo(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const jpeg = await this.photos.read(caller, id);
    await reply
      .type('image/jpeg')
      .headers({
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
      })
      .send(jpeg);
  }

  @Delete('photos/:id')
  @Answers('Delete a photo')
  deletePhoto(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<void> {
    return this.photos.delete(caller, id);
  }
}
