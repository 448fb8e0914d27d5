/** Another browser tab holds the library. */
export class AlreadyOpenError extends Error {
  override readonly name = "AlreadyOpenError";
}
