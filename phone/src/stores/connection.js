import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

// NetInfo's own reachability test would call a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

const useConnection = create(() => ({ online: true }));

NetInfo.addEventListener(({ isConnected }) =>
  useConnection.setState({ online: isConnected !== false }),
);

export const useOnline = () => useConnection((state) => state.online);

export const isOnline = () => useConnection.getState().online;

/** Returns the function that stops listening. */
export const onReconnect = (listener) =>
  useConnection.subscribe((now, before) => now.online && !before.online && listener());
