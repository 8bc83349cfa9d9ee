import type {User} from '@badge/contract';
import {createContext, useContext} from 'react';

export const UserContext = createContext<User | null>(null);

/** The signed-in user, as last heard from the server. */
export const useUser = (): User => {
  const user = useContext(UserContext);
  if (!user) throw new Error('useUser is for the screens of a signed-in user');
  return user;
};
