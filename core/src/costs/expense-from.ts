import type { Cost, SplitInput } from '../contract/costs.ts';
import type { ExpenseContent, NewExpense } from '../contract/expenses.ts';
import { phrase } from '../language/index.ts';
import { peopleToHouse } from '../rooms/occupancy.ts';
import { refuseCost, shownPeople, type Books } from './books.ts';
import { costFrom } from './cost-from.ts';
import { participantsOf, peopleIn, withoutUnused } from './cost.ts';
import { leaversOn } from './entry-rules.ts';
import { namesExactly, residentsOf } from './residents.ts';
import {
  checkOneWayToShare,
  SHARING_RULES,
  type SharingInput,
} from './sharers.ts';

function namesSplit(request: SharingInput): boolean {
  return (['splitMethod', 'participants', ...SHARING_RULES] as const).some(
    (name) => request[name],
  );
}

/**
 * Checks a split that a request has just chosen. Equally among exactly its residents, an entry is
 * for everyone, unless the request says that it is not.
 */
export function withSplitChecked(
  content: ExpenseContent,
  request: SharingInput,
  books: Books,
): ExpenseContent {
  const roomless =
    request.byRoom && content.period
      ? peopleToHouse(books, content.period)
      : [];
  if (roomless.length > 0) {
    refuseCost(
      'byRoom',
      phrase(
        'roomNotChosen',
        'A room is empty, and none is chosen for {people}. Choose it first',
        { people: shownPeople(roomless, books) },
      ),
    );
  }
  if (
    content.refundOf &&
    content.splitMethod === 'shares' &&
    namesSplit(request)
  ) {
    refuseCost(
      'splitMethod',
      phrase(
        'refundWithOwnShares',
        'A refund made from an expense goes back as that was shared, equally or by exact amounts',
      ),
    );
  }
  if (content.splitMethod !== 'equal' || request.everyone === false) {
    return content;
  }
  const named = request.participants ?? participantsOf(content);
  if (namesExactly(named, residentsOf(content, books.people))) {
    return { ...content, everyone: true };
  }
  if (request.everyone) {
    refuseCost(
      'participants',
      phrase(
        'notEveryone',
        'These people are not everyone who lives here. Choose one or the other',
      ),
    );
  }
  return content;
}

/** Back to those who shared an expense, in proportion to their shares. */
export function splitOfRefund({ shares }: Cost, { format }: Books): SplitInput {
  return {
    splitMethod: 'shares',
    weightDecimals: format.decimals,
    participants: shares
      .filter(({ shareMinor }) => shareMinor > 0)
      .map(({ userId, shareMinor }) => ({ userId, weight: shareMinor })),
  };
}

function refundCostFrom(
  request: NewExpense,
  refunded: Cost,
  books: Books,
): Cost {
  const { potId = refunded.potId } = request;
  if (potId !== refunded.potId) {
    refuseCost(
      'potId',
      phrase(
        'refundInOtherBooks',
        'A refund cannot be in another pot than its expense',
      ),
    );
  }
  return costFrom(
    {
      ...request,
      potId,
      ...(!namesSplit(request) && splitOfRefund(refunded, books)),
    },
    books,
    [...peopleIn(refunded), ...leaversOn(request, books.people)],
  );
}

/** What a request for a new expense or refund comes to. `refunded` is the expense that its `refundOf` names. */
export function expenseFrom(
  request: NewExpense,
  books: Books,
  refunded?: Cost,
): ExpenseContent {
  const { date, refundOf, kind = refundOf ? 'refund' : 'expense' } = request;
  checkOneWayToShare(request);
  if (refundOf && kind !== 'refund') {
    refuseCost(
      'refundOf',
      phrase('refundOfOnExpense', 'Only a refund can be made from an expense'),
    );
  }
  const cost = refunded
    ? refundCostFrom(
        { category: refunded.category, ...request },
        refunded,
        books,
      )
    : costFrom(request, books, leaversOn(request, books.people));
  return withSplitChecked(
    withoutUnused({ kind, date, refundOf, ...cost }),
    request,
    books,
  );
}
