import { useEffect, useReducer } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { RootState } from '../../store';
import { getAllocationKey } from '../../sync/serverCart';
import { areDeeplyEqual } from '../areDeeplyEqual';
import { selectIsOffline } from '../connectivity/connectivitySlice';
import { selectCurrentSiteId } from '../sites/sitesSlice';
import { useCurrentSite } from '../sites/useCurrentSite';
import {
  selectCartConflicts,
  selectCartCosts,
  selectCartLine,
  selectCartLineCount,
  selectCartLines,
  selectCartProductIds,
  selectCartQuantity,
  selectIsCartFetched,
  selectRefusedEdits,
} from './cartSelectors';

const TEAMMATE_EDIT_DURATION_MS = 4_000;

function selectIsCartLoading(state: RootState): boolean {
  if (selectCartLineCount(state) > 0) {
    return selectCartProductIds(state).length === 0;
  }
  return !selectIsCartFetched(state) && !selectIsOffline(state);
}

export function useIsCartLoading() {
  return useAppSelector(selectIsCartLoading);
}

export function useCartProductIds() {
  return useAppSelector(selectCartProductIds, shallowEqual);
}

/** Renders its component again only when this line changes. */
export function useCartLine(productId: string) {
  return useAppSelector(state => selectCartLine(state, productId), areDeeplyEqual);
}

export function useCartLines() {
  return useAppSelector(selectCartLines);
}

export function useCartCosts() {
  const site = useCurrentSite();
  return useAppSelector(state => selectCartCosts(state, site));
}

export function useCartLineCount() {
  return useAppSelector(selectCartLineCount);
}

export function useCartQuantity(productId: string, storageUnitId?: string) {
  return useAppSelector(state => selectCartQuantity(state, productId, storageUnitId));
}

export function useCartConflicts() {
  return useAppSelector(selectCartConflicts, areDeeplyEqual);
}

export function useRefusedEdits() {
  return useAppSelector(selectRefusedEdits, areDeeplyEqual);
}

/** Returns the name of the teammate who has just changed the allocation, otherwise null. */
export function useTeammateEdit(productId: string, storageUnitId: string): string | null {
  const edit = useAppSelector(state => {
    const siteId = selectCurrentSiteId(state) ?? '';
    return state.teammateEdits[getAllocationKey(siteId, { productId, storageUnitId })];
  });
  const [expiredEdit, expireEdit] = useReducer(() => edit, undefined);
  const remainingMs = edit ? edit.receivedAt + TEAMMATE_EDIT_DURATION_MS - Date.now() : 0;
  const isRecent = edit !== undefined && edit !== expiredEdit && remainingMs > 0;

  useEffect(() => {
    const timer = isRecent ? setTimeout(expireEdit, remainingMs) : undefined;
    return () => clearTimeout(timer);
  }, [isRecent, remainingMs]);

  return isRecent ? edit.editorName : null;
}
