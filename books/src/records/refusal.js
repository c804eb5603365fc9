// A change or a file that the rules turn down. Its message is written for the seller.
export class Refusal extends Error {
  constructor(message, reason = 'rule') {
    super(message);
    this.name = 'Refusal';
    this.reason = reason;
  }
}

// Stands in for typed text that has no single meaning, so that a schema can report the cause
// under that field together with the form's other errors.
export class Mistyped {
  constructor(message) {
    this.message = message;
  }
}
