import { balanceOf, balancesBetween, partnerOf, t } from '@flatmate/core';
import { useWording } from '../wording';
import type { BooksToSettle } from './use-books-to-settle';

/** Says where someone stands for a payment with another, or will stand once their net has moved by so much. */
export function usePositions(
  books: BooksToSettle,
  potId?: string,
): (userId: string, otherId: string, movedMinor?: number) => string {
  const alone = useWording();
  const together = useWording(books.couples);
  const { myId, money, nameOf } = alone;
  return (userId, otherId, movedMinor = 0) => {
    const netMinor =
      balanceOf(balancesBetween(books, userId, otherId), userId) + movedMinor;
    if (!potId) {
      const arePartners = partnerOf(userId, books.couples) === otherId;
      return (arePartners ? alone : together).position(userId, netMinor);
    }
    if (userId === potId) {
      return t('{amount} in the pot', { amount: money(0 - netMinor) });
    }
    const amount = money(netMinor);
    return userId === myId
      ? t('Your stake: {amount}', { amount })
      : t('{name}’s stake: {amount}', { name: nameOf(userId), amount });
  };
}
