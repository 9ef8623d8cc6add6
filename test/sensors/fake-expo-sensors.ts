/** A replacement for the expo-sensors module, for tests of the device services. */

type MeasurementListener = (measurement: object) => void;

class FakeSensor {
  readonly listeners = new Set<MeasurementListener>();
  readonly isAvailableAsync = jest.fn<Promise<boolean>, []>();
  readonly setUpdateInterval = jest.fn();

  addListener(listener: MeasurementListener): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(measurement: object): void {
    this.listeners.forEach((listener) => listener(measurement));
  }
}

export const Accelerometer = new FakeSensor();
export const DeviceMotion = new FakeSensor();
export const Magnetometer = new FakeSensor();

const sensors = [Accelerometer, DeviceMotion, Magnetometer];

export const getSensorListenerCount = (): number =>
  sensors.reduce((count, sensor) => count + sensor.listeners.size, 0);

export const resetSensors = (): void =>
  sensors.forEach((sensor) => {
    sensor.listeners.clear();
    sensor.isAvailableAsync.mockResolvedValue(true);
    sensor.setUpdateInterval.mockClear();
  });
