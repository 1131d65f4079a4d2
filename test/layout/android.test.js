/** @jest-environment ./test/layout/environment.js */
import { SMALL_PHONE, tourOn } from "./displays";

tourOn({ small: SMALL_PHONE, "large text": { ...SMALL_PHONE, fontScale: 2 } });
