import express from 'express';

/** After `PUT /control/outage {"isDown": true}`, every later route answers 503. */
export function createOutageSwitch() {
  let isDown = false;
  return express
    .Router()
    .put('/control/outage', express.json(), (request, response) => {
      isDown = request.body.isDown;
      response.sendStatus(204);
    })
    .use((request, response, next) =>
      isDown ? response.sendStatus(503) : next(),
    );
}
