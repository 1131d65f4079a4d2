import { useRef } from "react";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";

const NAME = "Me";

/** The phone's owner, if they are among its people. After a restore onto a new phone, only the name tells who that is. */
export async function findMe({ storage, stores }) {
  const { myPersonId } = stores.settings.getState();
  return (await storage.people.get(myPersonId)) ?? (await storage.people.list({ name: NAME }))[0] ?? null;
}

async function findOrAddMe(app) {
  const me = (await findMe(app)) ?? (await app.storage.people.add({ name: NAME }));
  await app.stores.settings.getState().update({ myPersonId: me.id });
  return me;
}

/** Gives `asMe(next)`, which calls `next` with the owner. They become a person unasked, so that their visits are charted. */
export function useAsMe() {
  const app = useApp();
  const dialogs = useDialogs();
  const working = useRef(false);
  return async function asMe(next) {
    if (working.current) return;
    working.current = true;
    const me = await dialogs.run({ failure: "Could not add you" }, () => findOrAddMe(app));
    if (me) await next(me);
    working.current = false;
  };
}
