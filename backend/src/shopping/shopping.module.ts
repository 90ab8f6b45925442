import { Module } from '@nestjs/common';
import { XpModule } from '../xp/xp.module.ts';
import { ShoppingController } from './shopping.controller.ts';
import { ShoppingService } from './shopping.service.ts';

@Module({
  imports: [XpModule],
  controllers: [ShoppingController],
  providers: [ShoppingService],
})
export class ShoppingModule {}
