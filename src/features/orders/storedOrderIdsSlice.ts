import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Order } from '../../services/generated';
import { sessionEnded } from '../session/sessionSlice';

/** The server's id of each order that it stored since the launch, by `clientRequestId`. */
type StoredOrderIdsState = Record<string, string>;

const initialState: StoredOrderIdsState = {};

const storedOrderIdsSlice = createSlice({
  name: 'storedOrderIds',
  initialState,
  reducers: {
    orderStored(state, { payload }: PayloadAction<Order>) {
      state[payload.clientRequestId] = payload.id;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const storedOrderIdsReducer = storedOrderIdsSlice.reducer;
export const { orderStored } = storedOrderIdsSlice.actions;
