// The age format, version 1, with a password: https://age-encryption.org/v1. `cipher` holds the primitives.
import { sum } from "d3-array";
import { dataViewOf } from "../utils/binaryFile";
import { altered, cutOff, endsBadly, otherwiseProtected, wrongPassword } from "./refusals";

const VERSION = "age-encryption.org/v1";
const DIGIT = "[A-Za-z0-9+/]";
const HEADER = new RegExp(`^(${VERSION}\n-> scrypt (${DIGIT}{22}) ([1-9]\\d?)\n(${DIGIT}{43})\n---) (${DIGIT}{43})\n`);
const FOR_A_KEY = new RegExp(`^${VERSION}\n-> (X25519|ssh-|mlkem)`);
const MOST_HEADER_BYTES = 256;

// scrypt takes 2 ** work KiB of memory. The age tool writes 18; from 17 on, a restore passes its 150 MB.
const WORK = 16;
const MOST_WORK = 18;

const RANDOM_BYTES = 16;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const CHUNK_BYTES = 65536;
const SEALED_BYTES = CHUNK_BYTES + TAG_BYTES;

const utf8 = (text) => new TextEncoder().encode(text);
const ascii = (bytes) => String.fromCharCode(...bytes);
const toBase64 = (bytes) => btoa(ascii(bytes)).replace(/=+$/, "");
const fromBase64 = (text) =>
  Uint8Array.from(atob(text.padEnd(4 * Math.ceil(text.length / 4), "=")), (letter) => letter.charCodeAt(0));
const withTagApart = (sealed) => [sealed.subarray(0, -TAG_BYTES), sealed.subarray(-TAG_BYTES)];

// Always a plain Uint8Array, whatever kind the cipher gives.
function joined(parts) {
  const whole = new Uint8Array(sum(parts, ({ length }) => length));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

function nonceOf(chunk, isLast) {
  const nonce = new Uint8Array(NONCE_BYTES);
  dataViewOf(nonce).setUint32(NONCE_BYTES - 5, chunk);
  nonce[NONCE_BYTES - 1] = Number(isLast);
  return nonce;
}

// Keyboards differ in how they spell an accented letter.
const passwordKey = (cipher, password, salt, work) =>
  cipher.scrypt(utf8(password.normalize()), joined([utf8(`${VERSION}/scrypt`), salt]), { N: 2 ** work, r: 8, p: 1 });
const payloadKey = (cipher, fileKey, nonce) => cipher.hkdf(fileKey, nonce, utf8("payload"));
const macOf = (cipher, fileKey, header) =>
  toBase64(cipher.hmac(cipher.hkdf(fileKey, new Uint8Array(0), utf8("header")), utf8(header)));

/** The slow step: a new `fileKey`, and the `header` that holds it under the password. They serve one file. */
export async function createAgeKey(cipher, password) {
  const [fileKey, salt] = [cipher.random(RANDOM_BYTES), cipher.random(RANDOM_BYTES)];
  const wrapped = cipher.seal(await passwordKey(cipher, password, salt, WORK), nonceOf(0, false), fileKey);
  const header = `${VERSION}\n-> scrypt ${toBase64(salt)} ${WORK}\n${toBase64(joined(wrapped))}\n---`;
  return { fileKey, header };
}

/** Starts an age file whose bytes go to `output`. Gives `{ write, end }`, which are each awaited. */
export async function startAgeFile(cipher, { fileKey, header }, output) {
  const nonce = cipher.random(RANDOM_BYTES);
  await output(joined([utf8(`${header} ${macOf(cipher, fileKey, header)}\n`), nonce]));

  const key = payloadKey(cipher, fileKey, nonce);
  const held = new Uint8Array(CHUNK_BYTES);
  let [chunk, filled] = [0, 0];
  async function flush(isLast) {
    await output(joined(cipher.seal(key, nonceOf(chunk++, isLast), held.subarray(0, filled))));
    filled = 0;
  }

  return {
    async write(bytes) {
      for (let at = 0; at < bytes.length;) {
        // A full chunk waits for more, since the last one is sealed differently.
        if (filled === CHUNK_BYTES) await flush(false);
        const piece = bytes.subarray(at, at + CHUNK_BYTES - filled);
        held.set(piece, filled);
        filled += piece.length;
        at += piece.length;
      }
    },
    end: () => flush(true),
  };
}

/** The chunks from `start` on as a file of their own, so that no readable copy is ever written. */
function payloadOf(cipher, file, start, key) {
  const chunks = Math.ceil((file.size - start) / SEALED_BYTES);
  let latest = {};

  async function chunkAt(chunk) {
    if (latest.chunk === chunk) return latest.bytes;
    const isLast = chunk === chunks - 1;
    const sealed = await file.read(start + chunk * SEALED_BYTES, SEALED_BYTES);
    const bytes = sealed.length >= TAG_BYTES && cipher.unseal(key, nonceOf(chunk, isLast), withTagApart(sealed));
    if (!bytes) throw isLast ? endsBadly() : altered("a part of it is not as it was written");
    latest = { chunk, bytes };
    return bytes;
  }

  return {
    size: file.size - start - chunks * TAG_BYTES,

    async read(offset, length) {
      const pieces = [];
      for (let at = offset - (offset % CHUNK_BYTES); at < offset + length; at += CHUNK_BYTES) {
        pieces.push((await chunkAt(at / CHUNK_BYTES)).subarray(Math.max(0, offset - at), offset + length - at));
      }
      return joined(pieces);
    },

    /** Reads it all, so that damage shows even in a photo that this phone does not need. */
    async check(onBytes) {
      await chunkAt(chunks - 1);
      for (let chunk = 0; chunk < chunks; chunk++) await onBytes((await chunkAt(chunk)).length);
    },
  };
}

/** Null unless `file` is an age file. Else the function that takes its password and gives the file inside. */
export async function ageOpenerOf(cipher, file) {
  const opening = ascii(await file.read(0, MOST_HEADER_BYTES));
  const isAge = opening.startsWith(VERSION.slice(0, opening.length || Infinity)) || opening.includes("\n-> scrypt ");
  if (!isAge) return null;
  if (FOR_A_KEY.test(opening)) throw otherwiseProtected();
  if (file.size < MOST_HEADER_BYTES) throw cutOff();
  const [whole, header, salt, work, wrapped, mac] = HEADER.exec(opening) ?? [];
  if (!whole) throw altered("its header cannot be read");
  if (work > MOST_WORK) throw otherwiseProtected();

  return async (password) => {
    const wrappingKey = await passwordKey(cipher, password, fromBase64(salt), Number(work));
    const fileKey = cipher.unseal(wrappingKey, nonceOf(0, false), withTagApart(fromBase64(wrapped)));
    if (!fileKey) throw wrongPassword();
    if (macOf(cipher, fileKey, header) !== mac) throw altered("its header is not as it was written");
    const nonce = await file.read(whole.length, RANDOM_BYTES);
    return payloadOf(cipher, file, whole.length + RANDOM_BYTES, payloadKey(cipher, fileKey, nonce));
  };
}
