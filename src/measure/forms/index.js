import between from "./between";
import curve from "./curve";
import distance from "./distance";
import tilt from "./tilt";
import vertex from "./vertex";

// A form says how points make a value. Its functions take the points of one value, in pixels, and a context:
// `{ measurement, photo, row }`, where `row` is a named measurement's row of ../named/table.js.
//   kinds           the kinds of measurement that have this form: { title, minPoints, maxPoints }
//   unit            { id, suffix, leastRange }, the last being the narrowest range that a chart may show
//   lengthOf        in place of a unit: the value as a length, by the photo's scale and in its unit (../scale.js)
//   pointsPerValue  how many points in a row make one value
//   separateLines   its points are joined in pairs, and not in one chain
//   smooth          its points are joined by one curve
//   needsReference  it is measured from horizontal or vertical; its kinds then have `titles` for both
//   onLine          its value belongs to a line and not to a point, which sets its colours and its badge's place
//   listedAt        the place, among its points, of the one under which a value is listed
//   labelOf         from the numbers of its points, what tells it from the measurement's other values
//   plainOf         the value in the picture
//   signedOf        for a named one, the value with its sign, from levelled points as seen from the back or the right
//   periodOf        after how much a value comes round again, where it does
//   leverageOf      for each point, what moving it by a pixel does to the value
//   plusMinusOf     the ±, from those effects added up, which it takes before the points
//   markOf          what the overlay draws at it, from points in fractions of the photo (../../overlay/shapes.js)
export default [vertex, tilt, between, curve, distance];
