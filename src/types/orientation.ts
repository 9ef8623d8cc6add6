/** A direction in the local east, north, up frame. */
export interface Vector {
  east: number;
  north: number;
  up: number;
}

export interface OrientationSample {
  /** Unit vector along the phone's top edge, relative to magnetic north. */
  topEdge: Vector;
  /** Up component of the screen's unit normal; negative when the screen faces the ground. */
  screenNormalUp: number;
  /** Monotonic sensor time. Only differences between samples are meaningful. */
  timestampMs: number;
}
