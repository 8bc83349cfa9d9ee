import {configureStore} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {preferencesSlice} from './preferences';
import {sessionSlice} from './session';

/** The session and the preferences. React Query holds what belongs to the server. */
export const store = configureStore({reducer: {session: sessionSlice.reducer, preferences: preferencesSlice.reducer}, devTools: __DEV__});

export const useStored = useSelector.withTypes<ReturnType<typeof store.getState>>();
