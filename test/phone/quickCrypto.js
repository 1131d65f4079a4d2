// react-native-quick-crypto on Node's OpenSSL, where its sources differ from Node. `faults` breaks it.
import crypto from "node:crypto";

export const faults = { takesAnyTag: false };

export const { createCipheriv, createHmac, randomBytes } = crypto;

// Node gives an ArrayBuffer.
export const hkdfSync = (...args) => Buffer.from(crypto.hkdfSync(...args));

// Node throws at once where the cost is refused.
export function scrypt(password, salt, length, cost, callback) {
  try {
    crypto.scrypt(password, salt, length, cost, callback);
  } catch (error) {
    callback(error);
  }
}

export function createDecipheriv(...args) {
  const decipher = crypto.createDecipheriv(...args);
  return faults.takesAnyTag ? Object.assign(decipher, { final: () => Buffer.alloc(0) }) : decipher;
}
