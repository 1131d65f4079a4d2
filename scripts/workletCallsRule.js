const fs = require("node:fs");
const path = require("node:path");

// Browsers and Jest run worklets on the one thread, so a worklet that calls an ordinary function passes every test and
// then crashes a phone. This ESLint rule follows each call that a worklet makes to its definition.

const TAKE_WORKLETS =
  /^(useAnimated\w+|useDerivedValue|useFrameCallback|scheduleOnUI|with(Timing|Spring|Decay|Repeat))$/;
const GESTURE_CALLBACKS = /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;
const WORKLET_LIBRARIES = ["react-native-reanimated", "react-native-worklets"];
// Methods of shared values, of a gesture's state manager, and of built-in values.
const SAFE_METHODS = new Set([
  ...["get", "set", "modify", "begin", "activate", "end", "fail"],
  ...[Array, String, Number].flatMap(({ prototype }) => Object.getOwnPropertyNames(prototype)),
]);

const isFunction = (node) => /Function/.test(node?.type ?? "");
const contains = (outer, inner) => outer.range[0] <= inner.range[0] && inner.range[1] <= outer.range[1];

function isGestureCallback(call) {
  if (!GESTURE_CALLBACKS.test(call.callee.property?.name ?? "")) return false;
  let link = call;
  while (link.parent.object === link || link.parent.callee === link) link = link.parent;
  const names = [];
  for (; link; link = link.callee ?? link.object) names.push(link.property?.name ?? link.name);
  return names.includes("Gesture") && !names.includes("runOnJS");
}

function isWorklet(node) {
  if (!isFunction(node)) return false;
  if (node.body.body?.[0]?.directive === "worklet") return true;
  const call = node.parent;
  return call.type === "CallExpression" && (TAKE_WORKLETS.test(call.callee.name ?? "") || isGestureCallback(call));
}

function exportsWorklet(importer, source, name) {
  const file = path.resolve(path.dirname(importer), `${source}.js`);
  if (!source.startsWith(".") || !fs.existsSync(file)) return false;
  return new RegExp(`export function ${name}\\([^)]*\\) {\\s*"worklet";`).test(fs.readFileSync(file, "utf8"));
}

module.exports = {
  meta: {
    type: "problem",
    messages: {
      ordinary: '"{{name}}" is not a worklet: mark it "worklet", or reach it through scheduleOnRN.',
      later: '"{{name}}" must be defined above the worklet that calls it, since worklets are not hoisted.',
    },
  },
  create(context) {
    const { sourceCode, filename } = context;

    function definitionOf(identifier) {
      let scope = sourceCode.getScope(identifier);
      while (scope && !scope.set.has(identifier.name)) scope = scope.upper;
      return scope?.set.get(identifier.name).defs[0];
    }

    function functionProblem(identifier, worklet) {
      const definition = definitionOf(identifier);
      if (!definition || contains(worklet, definition.name)) return null;
      if (definition.type === "ImportBinding") {
        const source = definition.parent.source.value;
        const safe =
          WORKLET_LIBRARIES.includes(source) || exportsWorklet(filename, source, definition.node.imported?.name);
        return safe ? null : "ordinary";
      }
      const target = definition.type === "FunctionName" ? definition.node : definition.node.init;
      if (!isWorklet(target)) return "ordinary";
      return target.range[0] > worklet.range[0] ? "later" : null;
    }

    function methodProblem(callee) {
      let root = callee;
      while (root.object ?? root.callee) root = root.object ?? root.callee;
      const isBuiltIn = root.type === "Identifier" && !definitionOf(root);
      return isBuiltIn || SAFE_METHODS.has(callee.property.name) ? null : "ordinary";
    }

    return {
      CallExpression(node) {
        const worklet = sourceCode.getAncestors(node).find(isWorklet);
        if (!worklet) return;
        const check = (part, messageId) =>
          messageId && context.report({ node: part, messageId, data: { name: sourceCode.getText(part) } });
        const { callee } = node;
        if (callee.type === "Identifier") check(callee, functionProblem(callee, worklet));
        if (callee.type !== "MemberExpression") return;
        check(callee, methodProblem(callee));
        const [callback] = node.arguments;
        if (/^(map|flatMap|filter|find|some|every|forEach|reduce|sort)$/.test(callee.property.name) && callback?.name) {
          check(callback, functionProblem(callback, worklet));
        }
      },
    };
  },
};
