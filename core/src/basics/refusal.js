/** Input that a rule will not take. The message is written for the person who gave it. */
export class Refusal extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}
