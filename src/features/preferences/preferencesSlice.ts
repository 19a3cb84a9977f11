import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../store';

type ThemePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  theme: ThemePreference;
  /** Null for the address that the app was built with. */
  serverUrl: string | null;
}

const initialState: PreferencesState = { theme: 'system', serverUrl: null };

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themePreferenceChanged(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
    serverUrlChanged(state, { payload }: PayloadAction<string>) {
      state.serverUrl = payload;
    },
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { themePreferenceChanged, serverUrlChanged } = preferencesSlice.actions;

export const selectThemePreference = (state: RootState) => state.preferences.theme;

/** A session stays with the server that issued its token. */
export const selectServerUrl = (state: RootState) =>
  state.session.current?.serverUrl ??
  state.preferences.serverUrl ??
  state.configuration.defaultServerUrl;
