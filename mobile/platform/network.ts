import NetInfo from '@react-native-community/netinfo';

// NetInfo's own reachability probe calls a third party. Our sync is the only probe we need.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onConnectionChange = (listener: () => void) => NetInfo.addEventListener(listener);

export const isConnected = async () => (await NetInfo.fetch()).isConnected === true;
