import { AxiosError } from 'axios';
import { createFakeServer } from './createFakeServer';
import { createFakeSocketServer } from './createFakeSocketServer';

const waitMilliseconds = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

/** The in-memory API behind a network that can be slow, offline or lossy. Tests arrange `state`. */
export function createFakeApi() {
  const conditions = {
    isOffline: false,
    isReachable: true,
    isSocketAvailable: true,
  };
  const latency = { durationMs: 0, operationId: undefined };
  const droppedOperationIds = new Set();
  const networkListeners = new Set();

  const isConnected = () => !conditions.isOffline && conditions.isReachable;
  const socketServer = createFakeSocketServer({
    isAvailable: () => isConnected() && conditions.isSocketAvailable,
    isValidToken: token => token === server.state.accessToken,
  });
  const server = createFakeServer(socketServer.emit);

  function handleRequest(config) {
    try {
      return server.handleRequest(config);
    } catch (error) {
      // The app handles every rejection; console output is what fails the test.
      console.error(error);
      throw error;
    }
  }

  // A custom adapter bypasses axios's own timeout and status validation.
  async function httpAdapter(config) {
    if (!isConnected()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { operationId, status, data } = handleRequest(config);
    const isDelayed = latency.operationId
      ? latency.operationId === operationId
      : operationId !== 'checkHealth';
    if (latency.durationMs > 0 && isDelayed) {
      const hasTimedOut = latency.durationMs > config.timeout;
      await waitMilliseconds(Math.min(latency.durationMs, config.timeout));
      if (hasTimedOut) {
        throw new AxiosError(
          'Timeout exceeded',
          AxiosError.ECONNABORTED,
          config,
        );
      }
    }
    if (droppedOperationIds.delete(operationId) || !isConnected()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { status, data, headers: {}, config };
    if (status >= 400) {
      throw new AxiosError(
        `status=${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  }

  function setConditions(changes) {
    Object.assign(conditions, changes);
    socketServer.applyAvailability();
  }

  return {
    state: server.state,
    getRequests: server.getRequests,
    refuseOperation: server.refuseOperation,
    emit: socketServer.emit,
    countSocketConnections: socketServer.countConnections,
    disconnectSockets: socketServer.disconnectSockets,

    /** Delays the replies of `operationId`, or by default all but those of the health check. */
    setLatency: (durationMs, operationId) =>
      Object.assign(latency, { durationMs, operationId }),
    /** The server handles the next call of `operationId`, but its reply is lost. */
    dropNextReply: operationId => droppedOperationIds.add(operationId),
    setReachable: isReachable => setConditions({ isReachable }),
    setSocketAvailable: isSocketAvailable =>
      setConditions({ isSocketAvailable }),
    setOffline(isOffline) {
      setConditions({ isOffline });
      networkListeners.forEach(listener => listener(!isOffline));
    },

    httpAdapter,
    createSocket: socketServer.createSocket,
    subscribeToNetwork(listener) {
      networkListeners.add(listener);
      listener(!conditions.isOffline);
      return () => networkListeners.delete(listener);
    },
  };
}
