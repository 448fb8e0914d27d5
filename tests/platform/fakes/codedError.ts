export const codedError = (code) => Object.assign(new Error(code), { code });
