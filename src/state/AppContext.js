import { createContext, useContext } from "react";

export const AppContext = createContext(null);

/** `{ device, storage, stores }`. Where the records could not be opened, there is no storage and only `stores.dialogs`. */
export const useApp = () => useContext(AppContext);
