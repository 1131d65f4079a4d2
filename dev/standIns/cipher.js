import { chacha20poly1305 } from "@noble/ciphers/chacha.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { hmac } from "@noble/hashes/hmac.js";
import { scryptAsync } from "@noble/hashes/scrypt.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes, randomBytes } from "@noble/hashes/utils.js";

/** src/device/cipher.js in JavaScript, since a browser has neither scrypt nor ChaCha20. The files are the same. */
export const cipher = {
  random: (length) => randomBytes(length),
  hmac: (key, bytes) => hmac(sha256, key, bytes),
  hkdf: (secret, salt, purpose) => hkdf(sha256, secret, salt, purpose, 32),
  scrypt: (password, salt, cost) => scryptAsync(password, salt, { ...cost, dkLen: 32 }),

  seal(key, nonce, bytes) {
    const sealed = chacha20poly1305(key, nonce).encrypt(bytes);
    return [sealed.subarray(0, bytes.length), sealed.subarray(bytes.length)];
  },

  unseal(key, nonce, sealed) {
    try {
      return chacha20poly1305(key, nonce).decrypt(concatBytes(...sealed));
    } catch {
      return null;
    }
  },
};
