import { Module } from '@nestjs/common';
import { ShoppingController } from './shopping.controller.ts';
import { ShoppingService } from './shopping.service.ts';

@Module({ controllers: [ShoppingController], providers: [ShoppingService] })
export class ShoppingModule {}
