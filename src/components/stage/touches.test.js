import fc from "fast-check";
import { toFraction } from "../../overlay/steps";
import { MAX_ZOOM, movedBox } from "../../overlay/viewport";
import { fingersDown, fingersMove, fingersUp, NO_TOUCH, tapDrawn } from "./touches";

const fit = { x: 30, y: 50, width: 300, height: 400 };
const knee = { x: 0.5, y: 0.5, handle: "knee" };

function createHand() {
  const hand = { state: NO_TOUCH, box: fit, drag: null, events: [], now: 0 };
  const act =
    (step, extra) =>
    (x, y, id = 0) => {
      const scene = { box: hand.box, fit, handles: [knee], now: hand.now, ...extra };
      const { event, ...changed } = step(hand.state, [{ id, x, y }], scene);
      if (event) hand.events.push(event);
      return Object.assign(hand, changed);
    };
  return Object.assign(hand, {
    down: act(fingersDown),
    move: act(fingersMove),
    up: act(fingersUp),
    cancel: act(fingersUp, { cancelled: true }),
    tap: (x, y) => hand.down(x, y).up(x, y),
    wait: (ms) => Object.assign(hand, { state: tapDrawn(hand.state, hand.now), now: hand.now + ms }),
  });
}

test("a point grabbed off centre moves as far as the finger, and stops at the photo's edge", () => {
  const hand = createHand().down(195, 260).move(225, 220);
  expect(hand.drag).toEqual({ ...knee, x: 0.6, y: 0.4 });
  expect(hand.move(900, -900).drag).toMatchObject({ x: 1, y: 0 });
  expect(hand.up(900, -900).events).toEqual(["grab", "drop"]);
  expect(hand.box).toBe(fit);
});

test("a shaky tap is a tap, but a held point follows a move of one point", () => {
  expect(createHand().down(180, 250).move(182, 251).up(182, 251).events).toEqual(["tap"]);
  expect(createHand().down(180, 250).wait(400).move(181, 250).events).toEqual(["grab"]);
});

test("only two quick taps on one spot make a double tap", () => {
  expect(createHand().tap(60, 90).wait(100).tap(64, 92).events).toEqual(["tap", "doubleTap"]);
  expect(createHand().tap(60, 90).wait(100).tap(60, 130).events).toEqual(["tap", "tap"]);
  expect(createHand().tap(60, 90).wait(500).tap(60, 90).events).toEqual(["tap", "tap"]);
});

test("a pinch keeps the photo under both fingers, and the last finger pans on without a jump", () => {
  const hand = createHand().down(100, 100).down(140, 100, 1).move(60, 100).move(180, 100, 1);
  expect(hand.box.width).toBeCloseTo(900);
  expect(toFraction({ x: 60, y: 100 }, hand.box).x).toBeCloseTo(toFraction({ x: 100, y: 100 }, fit).x);
  const { x } = hand.box;
  expect(hand.up(60, 100).move(170, 100, 1).box.x).toBeCloseTo(x - 10);
  expect(hand.up(170, 100, 1).events).toEqual(["rest"]);
});

test("a pinch that starts on a point leaves it alone, and a cancelled touch is no tap", () => {
  const hand = createHand().down(180, 250).down(220, 250, 1).move(140, 250);
  expect([hand.drag, hand.events]).toEqual([null, []]);
  expect(createHand().down(60, 90).cancel(60, 90).events).toEqual(["rest"]);
});

test("a second finger puts back a point that the first has only just caught, but ends a real drag", () => {
  const slide = () => createHand().down(180, 250).move(165, 250);
  expect(slide().wait(60).down(220, 250, 1).events).toEqual(["grab", "putBack"]);
  expect(slide().wait(900).down(220, 250, 1).events).toEqual(["grab", "drop"]);
});

test("no gesture loses the photo or bends it", () => {
  const place = fc.record({ x: fc.integer({ min: -2000, max: 2000 }), y: fc.integer({ min: -2000, max: 2000 }) });
  fc.assert(
    fc.property(fc.array(fc.tuple(place, place, fc.double({ min: 0.01, max: 50, noNaN: true }))), (moves) => {
      const box = moves.reduce((before, move) => movedBox(before, fit, ...move), fit);
      const centre = toFraction({ x: 180, y: 250 }, box);
      expect(box.width / box.height).toBeCloseTo(0.75);
      expect(box.width).toBeLessThanOrEqual(fit.width * MAX_ZOOM);
      expect(Math.max(Math.abs(centre.x - 0.5), Math.abs(centre.y - 0.5))).toBeLessThan(0.5);
    }),
  );
});
