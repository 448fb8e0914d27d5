/** Takes back a delete, and leaves whatever has changed since. */
export type Undo = () => Promise<void>;
