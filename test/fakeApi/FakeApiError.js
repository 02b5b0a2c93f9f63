/** Thrown by a handler to answer with the API's error body. */
export class FakeApiError extends Error {
  constructor(status, code, details) {
    super(`status=${status} code=${code}`);
    this.status = status;
    this.body = { code, message: code, ...details };
  }
}
