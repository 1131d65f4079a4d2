import { randomUUID } from "expo-crypto";

export const ids = { create: () => randomUUID() };
