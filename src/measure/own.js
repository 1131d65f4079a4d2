import { fold } from "../utils/fold";

// The user's own measurement is a plain one with an `ownName`, and perhaps a `side`. Its `name` stays null.

export const OWN_NAME_LENGTH = 60;

const spellingOf = (ownName) => fold(ownName).trim().replace(/\s+/g, " ");

/** Names are the same in any case, accents or spacing. */
export const isSameName = (a, b) => spellingOf(a.ownName) === spellingOf(b.ownName);

const shapeOf = ({ kind, reference }) => [kind, reference].filter(Boolean).join(".");

export const isSameShape = (a, b) => shapeOf(a) === shapeOf(b);

export const ownIdentityOf = (own) => ["own", shapeOf(own), own.side ?? "", spellingOf(own.ownName)].join(":");

/** "Wrist extension, right". The name is left as it was typed. */
export const ownTitle = ({ ownName, side }) => (side ? `${ownName}, ${side}` : ownName);
