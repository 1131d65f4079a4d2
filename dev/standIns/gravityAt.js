/** What a still phone's accelerometer reports when it is held at this roll and pitch. */
export function gravityAt({ rollDeg, pitchDeg }) {
  const [roll, pitch] = [rollDeg, pitchDeg].map((degrees) => (degrees * Math.PI) / 180);
  return { x: Math.sin(roll) * Math.cos(pitch), y: -Math.cos(roll) * Math.cos(pitch), z: -Math.sin(pitch) };
}
