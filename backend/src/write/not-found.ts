import { phrase } from '@flatmate/core';

export const NOT_FOUND = {
  absence: phrase('absenceNotFound', 'That absence was not found'),
  bill: phrase('billNotFound', 'That bill was not found'),
  calendar: phrase('calendarNotFound', 'That calendar was not found'),
  chore: phrase('choreNotFound', 'That chore was not found'),
  comment: phrase('commentNotFound', 'That comment was not found'),
  entry: phrase('entryNotFound', 'That entry was not found'),
  expense: phrase('expenseNotFound', 'That expense was not found'),
  flat: phrase('flatNotFound', 'That flat was not found'),
  import: phrase('importNotFound', 'That import was not found'),
  item: phrase('itemNotFound', 'That item was not found'),
  payment: phrase('paymentNotFound', 'That payment was not found'),
  photo: phrase('photoNotFound', 'That photo was not found'),
  poll: phrase('pollNotFound', 'That poll was not found'),
  pot: phrase('potNotFound', 'That pot was not found'),
  reminder: phrase('reminderNotFound', 'That reminder was not found'),
  room: phrase('roomNotFound', 'That room was not found'),
  split: phrase('splitNotFound', 'That split was not found'),
  wheel: phrase('wheelNotFound', 'That wheel was not found'),
};
