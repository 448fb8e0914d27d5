/** Only the browser turns styles into classes. */
export function keepClasses(): void {}
