export const UNREACHABLE = "Can't reach the server, try again";

export class AccountError extends Error {
  constructor(message, status) {
    super(message);
    this.name = 'AccountError';
    this.status = status;
  }
}
