export const codedError = (code, message = code) => Object.assign(new Error(message), { code });
