import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AnswerSort } from '@upwell/contract';

const initialState: { answerSort?: AnswerSort } = {};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    answerSortChosen(preferences, { payload }: PayloadAction<AnswerSort>) {
      preferences.answerSort = payload;
    },
  },
  selectors: { selectAnswerSort: preferences => preferences.answerSort ?? 'popular' },
});

export const { answerSortChosen } = preferencesSlice.actions;
export const { selectAnswerSort } = preferencesSlice.selectors;
