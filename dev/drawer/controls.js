import { useState } from "react";
import { useStore } from "zustand";
import { simulation } from "../simulation";

function useSimulated(name) {
  return [useStore(simulation, (state) => state[name]), (value) => simulation.setState({ [name]: value })];
}

export function Section({ title, children }) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

export function Toggle({ name, label }) {
  const [value, set] = useSimulated(name);
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => set(event.target.checked)} />
    </label>
  );
}

export function Choice({ name, label, options }) {
  const [value, set] = useSimulated(name);
  return (
    <label>
      {label}
      <select aria-label={label} value={value} onChange={(event) => set(event.target.value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function Degrees({ name, label, limit }) {
  const [value, set] = useSimulated(name);
  const input = { value, min: -limit, max: limit, step: 0.5, onChange: (event) => set(Number(event.target.value)) };
  return (
    <label>
      {label}
      <input type="range" {...input} />
      <input type="number" aria-label={`${label} in degrees`} {...input} />
    </label>
  );
}

/** A button for work that takes a while. */
export function Action({ label, run }) {
  const [status, setStatus] = useState("");
  async function start() {
    setStatus("Working…");
    try {
      await run();
      setStatus("Done");
    } catch (error) {
      setStatus(error.message);
    }
  }
  return (
    <div>
      <button disabled={status === "Working…"} onClick={start}>
        {label}
      </button>{" "}
      <output>{status}</output>
    </div>
  );
}
