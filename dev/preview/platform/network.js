import axios, { AxiosError } from 'axios';
import { io, WebSocket as WebSocketTransport } from 'socket.io-client';
import { getDeviceState, watchDeviceState } from '../device/deviceState';

const selectIsConnected = state => navigator.onLine && !state.isAirplaneMode;

export const network = {
  subscribe: listener => watchDeviceState(selectIsConnected, listener),
};

export async function httpAdapter(config) {
  if (!selectIsConnected(getDeviceState())) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  return axios.getAdapter('xhr')(config);
}

/** A WebSocket transport that fails while the device is in airplane mode. */
class DeviceTransport extends WebSocketTransport {
  doOpen() {
    if (!selectIsConnected(getDeviceState())) {
      setTimeout(() => this.onError('The device is offline'));
      return;
    }
    super.doOpen();
    this.unsubscribe = network.subscribe(isConnected => {
      if (!isConnected) {
        this.close();
      }
    });
  }

  doClose() {
    this.unsubscribe?.();
    super.doClose();
  }
}

/** Socket.IO reads a URL's path as a namespace, so the proxy's prefix goes in `path`. */
export function createSocket(url, options) {
  const { origin, pathname } = new URL(url);
  return io(origin, {
    ...options,
    path: `${pathname}/socket.io`,
    transports: [DeviceTransport],
  });
}
