import { loadLibrary } from "./loadLibrary";

const AEAD = "chacha20-poly1305";
const TAG = { authTagLength: 16 };
const KEY_BYTES = 32;

/** What the age format needs, from a library with Node's crypto interface. All that goes in or out is bytes. */
export const cipherFrom = (load) => ({
  random: (length) => load().randomBytes(length),
  hmac: (key, bytes) => load().createHmac("sha256", key).update(bytes).digest(),
  hkdf: (secret, salt, purpose) => new Uint8Array(load().hkdfSync("sha256", secret, salt, purpose, KEY_BYTES)),

  /** Runs off the JavaScript thread. */
  scrypt: (password, salt, { N, r, p }) =>
    new Promise((resolve, reject) => {
      // It is refused unless allowed a little more than the 128·N·r bytes of its table.
      const cost = { N, r, p, maxmem: 2 * 128 * N * r };
      load().scrypt(password, salt, KEY_BYTES, cost, (error, key) => (error ? reject(error) : resolve(key)));
    }),

  /** Gives `[encrypted, tag]`. */
  seal(key, nonce, bytes) {
    const sealing = load().createCipheriv(AEAD, key, nonce, TAG);
    const encrypted = sealing.update(bytes);
    sealing.final();
    return [encrypted, sealing.getAuthTag()];
  },

  /** Gives null unless these were sealed with this key and nonce. */
  unseal(key, nonce, [encrypted, tag]) {
    const unsealing = load().createDecipheriv(AEAD, key, nonce, TAG).setAuthTag(tag);
    const bytes = unsealing.update(encrypted);
    try {
      unsealing.final();
      return bytes;
    } catch {
      return null;
    }
  },
});

// The library is large, so it is kept off the start-up path.
export const cipher = cipherFrom(() => loadLibrary(() => require("react-native-quick-crypto")));
