import { hasSharedData, NEEDS_SHARED_DATA } from "./sharedData";

/** A Jest `describe` that is skipped, saying why, where the test data is absent. */
export default function describeWithData(title, body) {
  if (hasSharedData) return describe(title, body);
  process.stderr.write(`skipped, ${NEEDS_SHARED_DATA}: ${title}\n`);
  return test.skip(`${title} (${NEEDS_SHARED_DATA})`, body);
}
