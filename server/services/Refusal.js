// An expected "no". The app shows its message to the seller as it is.
export class Refusal extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}

export const signInAgain = () => new Refusal(401, 'You have been signed out. Sign in again.');
