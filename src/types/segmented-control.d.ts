import '@react-native-segmented-control/segmented-control';

declare module '@react-native-segmented-control/segmented-control' {
  interface SegmentedControlProps {
    /** Documented by the library, but absent from its type declarations. */
    testIDS?: string[];
  }
}
