import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '../session/sessionSlice';

export interface TeammateEdit {
  editorName: string;
  receivedAt: number;
}

/** The latest edit of each allocation that arrived from a teammate, by `getAllocationKey`. */
type TeammateEditsState = Record<string, TeammateEdit>;

const initialState: TeammateEditsState = {};

const teammateEditsSlice = createSlice({
  name: 'teammateEdits',
  initialState,
  reducers: {
    teammateEditsReceived(state, { payload }: PayloadAction<TeammateEditsState>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const teammateEditsReducer = teammateEditsSlice.reducer;
export const { teammateEditsReceived } = teammateEditsSlice.actions;
