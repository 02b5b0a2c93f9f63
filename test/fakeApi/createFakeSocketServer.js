import { EventEmitter } from 'node:events';

/** Stands in for the Socket.IO server and for the part of socket.io-client that the app uses. */
export function createFakeSocketServer({ isAvailable, isValidToken }) {
  const sockets = [];
  const getConnectedSockets = () => sockets.filter(socket => socket.connected);

  function closeSocket(socket, reason) {
    socket.active = reason === 'transport close';
    if (socket.connected) {
      socket.connected = false;
      socket.emit('disconnect', reason);
    }
  }

  function performHandshake(socket) {
    if (!socket.active || socket.connected) {
      return;
    }
    if (!isAvailable()) {
      socket.emit('connect_error', new Error('websocket error'));
      return;
    }
    socket.auth(({ token }) => {
      socket.connected = isValidToken(token);
      socket.active = socket.connected;
      socket.emit(socket.connected ? 'connect' : 'connect_error');
    });
  }

  function createSocket(url, { auth }) {
    const socket = Object.assign(new EventEmitter(), {
      auth,
      active: false,
      connected: false,
      connect() {
        socket.active = true;
        queueMicrotask(() => performHandshake(socket));
      },
      disconnect: () => closeSocket(socket, 'io client disconnect'),
    });
    sockets.push(socket);
    return socket;
  }

  function applyAvailability() {
    if (isAvailable()) {
      sockets.forEach(performHandshake);
    } else {
      getConnectedSockets().forEach(socket =>
        closeSocket(socket, 'transport close'),
      );
    }
  }

  return {
    createSocket,
    applyAvailability,
    countConnections: () => getConnectedSockets().length,
    disconnectSockets: () =>
      getConnectedSockets().forEach(socket =>
        closeSocket(socket, 'io server disconnect'),
      ),
    emit: (eventName, payload) =>
      getConnectedSockets().forEach(socket =>
        socket.emit(eventName, JSON.parse(JSON.stringify(payload))),
      ),
  };
}
