import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

/** An equality function for `useAppSelector`, for plain objects and arrays. */
export function areDeeplyEqual<Value>(left: Value, right: Value): boolean {
  return copyWithStructuralSharing(left, right) === left;
}
