import licences from "../assets/licenses/all.json";
import { dependencies } from "../package.json";

test("About has the licence of every dependency (after adding one, run `npm run licences`)", () => {
  const withText = licences.parts.filter(({ text }) => licences.texts[text]).map(({ name }) => name);
  expect(Object.keys(dependencies).filter((name) => !withText.includes(name))).toEqual([]);
});
