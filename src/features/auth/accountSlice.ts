import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import type {Organisation, User} from '../../services/session';

interface Account {
  user: User;
  organisation: Organisation;
}

export const accountSlice = createSlice({
  name: 'account',
  initialState: null as Account | null,
  reducers: {setAccount: (_state, action: PayloadAction<Account>) => action.payload},
});

/** Returns the signed-in user and their organisation, as of the last sync. */
export function useAccount(): Account {
  const account = useSelector(accountSlice.selectSlice);
  if (!account) {
    throw new Error('The store was created without a preloaded account');
  }
  return account;
}
