/** @jest-environment ./test/layout/environment.js */
import { PHONE, tourOn } from "./displays";

tourOn({ iPhone: PHONE });
