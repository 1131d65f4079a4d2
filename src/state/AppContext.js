import { createContext, useContext } from "react";

export const AppContext = createContext(null);

/** `{ device, storage, stores }`. Where the records could not be opened, there is no storage and only dialogs and lock. */
export const useApp = () => useContext(AppContext);
