import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while it is mounted. */
export const KeepAwake = (): null => {
  // Deactivation rejects on Android when the activity is already destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};
