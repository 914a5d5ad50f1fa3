import { combineSlices, createNextState, type UnknownAction } from '@reduxjs/toolkit';
import { cacheSlice } from './cache/cacheSlice';
import { connectionSlice } from './connection/connectionSlice';
import { questionDraftsSlice } from './drafts/questionDraftsSlice';
import { textDraftsSlice } from './drafts/textDraftsSlice';
import { listsSlice } from './lists/listsSlice';
import { recordsLoaded, type StoredRecord } from './persistence/records';
import { preferencesSlice } from './preferencesSlice';
import { queueSlice } from './queue/queueSlice';
import { sessionEnded, sessionSlice } from './session/sessionSlice';

const combinedReducer = combineSlices(
  sessionSlice,
  connectionSlice,
  cacheSlice,
  listsSlice,
  queueSlice,
  textDraftsSlice,
  questionDraftsSlice,
  preferencesSlice,
);

type State = ReturnType<typeof combinedReducer>;

function applyRecords(state: State, records: StoredRecord[]): State {
  return createNextState(state, draft => {
    for (const { slice, id, value } of records) {
      if (value === undefined) Reflect.deleteProperty(draft[slice], id);
      else Reflect.set(draft[slice], id, value);
    }
  });
}

export function rootReducer(state: State | undefined, action: UnknownAction): State {
  // Nothing of one member stays in memory for the next.
  if (sessionEnded.match(action)) return combinedReducer({ session: state?.session }, action);
  if (state && recordsLoaded.match(action)) return applyRecords(state, action.payload);
  return combinedReducer(state, action);
}
