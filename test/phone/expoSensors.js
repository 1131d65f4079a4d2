// expo-sensors. `emit` takes a sample as the platform sends it: in g, with the time in seconds.
const listeners = new Set();

export const Accelerometer = {
  setUpdateInterval: jest.fn(),
  addListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  emit: (sample) => listeners.forEach((listener) => listener(sample)),
};
