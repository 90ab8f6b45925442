import {
  clearBoughtSchema,
  itemEditSchema,
  itemRemovalQuerySchema,
  newItemSchema,
  purchaseSchema,
  shoppingItemSchema,
  type ClearBought,
  type ItemEdit,
  type ItemRemovalQuery,
  type NewItem,
  type Purchase,
  type ShoppingItem,
} from '@flatmate/core';
import { Body, Controller, Delete, Patch, Post, Query } from '@nestjs/common';
import { Answers, CurrentCaller, IdParam } from '../http/decorators.ts';
import type { Caller } from '../write/caller.ts';
import { ShoppingService } from './shopping.service.ts';

@Controller('shopping')
export class ShoppingController {
  constructor(private readonly shopping: ShoppingService) {}

  @Post()
  @Answers('Add an item to the shopping list', shoppingItemSchema, 201)
  add(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newItemSchema }) item: NewItem,
  ): Promise<ShoppingItem> {
    return this.shopping.add(caller, item);
  }

  @Post('clear')
  @Answers('Clear those of the listed items that are bought')
  clearBought(
    @CurrentCaller() caller: Caller,
    @Body({ schema: clearBoughtSchema }) seen: ClearBought,
  ): Promise<void> {
    return this.shopping.clearBought(caller, seen);
  }

  @Patch(':id')
  @Answers('Change an item’s name or quantity', shoppingItemSchema)
  edit(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: itemEditSchema }) edit: ItemEdit,
  ): Promise<ShoppingItem> {
    return this.shopping.edit(caller, id, edit);
  }

  @Post(':id/bought')
  @Answers('Tick an item; the first buyer keeps it', shoppingItemSchema)
  tick(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: purchaseSchema }) purchase: Purchase,
  ): Promise<ShoppingItem> {
    return this.shopping.tick(caller, id, purchase);
  }

  @Delete(':id/bought')
  @Answers('Untick an item that you bought', shoppingItemSchema)
  untick(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<ShoppingItem> {
    return this.shopping.untick(caller, id);
  }

  @Delete(':id')
  @Answers('Delete an item')
  remove(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query({ schema: itemRemovalQuerySchema }) query: ItemRemovalQuery,
  ): Promise<void> {
    return this.shopping.remove(caller, id, query);
  }
}
