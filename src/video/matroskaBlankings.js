const ID = {
  ...{ header: 0x1a45dfa3, segment: 0x18538067, info: 0x1549a966, tracks: 0x1654ae6b, track: 0xae },
  ...{ trackNumber: 0xd7, trackType: 0x83, cluster: 0x1f43b675, blockGroup: 0xa0, block: 0xa1, simpleBlock: 0xa3 },
  ...{ tags: 0x1254c367, attachments: 0x1941a469, chapters: 0x1043a770, title: 0x7ba9, trackName: 0x536e },
  ...{ muxingApp: 0x4d80, writingApp: 0x5741, fileName: 0x7384, checksum: 0xbf, void: 0xec },
};
const ENTERED = [ID.segment, ID.info, ID.tracks, ID.track];
// A checksum would no longer fit what it stands beside.
const VOIDED = [ID.tags, ID.attachments, ID.chapters, ID.title, ID.trackName, ID.fileName, ID.checksum, ID.void];
// The format requires these, but lets them be empty.
const EMPTIED = [ID.muxingApp, ID.writingApp];
const [PICTURE, SOUND] = [1, 2];
const MOST_HEADER_BYTES = 12;

// A number's leading zero bits tell how many more bytes it has.
const lengthOf = (firstByte) => Math.clz32(firstByte) - 23;
const numberOf = (bytes) => bytes.reduce((number, byte) => number * 256 + byte, 0);
const unmarked = ([first, ...rest]) => [first & (0xff >> (rest.length + 1)), ...rest];

async function elementAt(file, start) {
  const header = await file.read(start, MOST_HEADER_BYTES);
  const idLength = lengthOf(header[0]);
  const sizeLength = lengthOf(header[idLength]);
  if (idLength > 4 || sizeLength > 8 || idLength + sizeLength > header.length) return null;
  const size = unmarked(header.subarray(idLength, idLength + sizeLength));
  const contentStart = start + idLength + sizeLength;
  // A recorder that cannot know the size yet sets all of its bits.
  const isOpen = size.every((byte, at) => byte === (at ? 0xff : 0xff >> sizeLength));
  const end = isOpen ? contentStart : Math.min(file.size, contentStart + numberOf(size));
  return { id: numberOf(header.subarray(0, idLength)), start, contentStart, end };
}

function voided({ start, contentStart, end }) {
  const sizeLength = Math.min(8, contentStart - start - 1);
  const size = end - start - 1 - sizeLength;
  const bytes = Uint8Array.from({ length: 1 + sizeLength }, (_, at) =>
    at ? size / 256 ** (sizeLength - at) : ID.void,
  );
  bytes[1] |= 0x100 >> sizeLength;
  return [
    { start, bytes },
    { start: start + bytes.length, end },
  ];
}

/** The blankings (blankings.js) of a WebM or Matroska file, and null for any other. */
export default async function matroskaBlankings(file) {
  let element = await elementAt(file, 0);
  if (element?.id !== ID.header) return null;
  const found = [];
  const tracks = [];
  const unplayed = () => tracks.filter(({ [ID.trackType]: type }) => type && type !== PICTURE && type !== SOUND);
  const openingOf = ({ contentStart, end }) => file.read(contentStart, Math.min(8, end - contentStart));

  // A drone writes its position as subtitles. A block starts with its track's number, and a group with its block.
  async function isUnplayed(element) {
    const block = element.id === ID.blockGroup ? await elementAt(file, element.contentStart) : element;
    if (![ID.block, ID.simpleBlock].includes(block?.id)) return false;
    const bytes = await openingOf(block);
    const number = numberOf(unmarked(bytes.subarray(0, lengthOf(bytes[0]))));
    return unplayed().some((track) => track[ID.trackNumber] === number);
  }

  while (element) {
    const { id, contentStart, end } = element;
    if (VOIDED.includes(id) || (await isUnplayed(element))) found.push(...voided(element));
    if (EMPTIED.includes(id)) found.push({ start: contentStart, end });
    if (id === ID.track) tracks.push({});
    if ([ID.trackNumber, ID.trackType].includes(id) && tracks.length > 0) {
      tracks.at(-1)[id] = numberOf(await openingOf(element));
    }
    const enters = ENTERED.includes(id) || (id === ID.cluster && unplayed().length > 0);
    element = await elementAt(file, enters ? contentStart : end);
  }
  return found;
}
