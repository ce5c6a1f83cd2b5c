/** Why a request to Kitna's endpoint gets a NACK, and with which HTTP status. */
export class Rejection extends Error {
  constructor(
    readonly status: 400 | 401 | 403 | 404 | 413,
    message: string,
  ) {
    super(message);
  }
}
