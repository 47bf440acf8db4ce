/**
 * A data or backup file whose content is refused. `code` names the violated rule;
 * `details` locates it with collection, index, field and value where those apply.
 */
export default class InvalidDataError extends Error {
  constructor(code, details = {}) {
    super(`Invalid data: code=${code}, details=${JSON.stringify(details)}`);
    this.name = 'InvalidDataError';
    this.code = code;
    this.details = details;
  }
}
