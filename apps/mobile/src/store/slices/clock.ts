import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// The Date header has a resolution of one second, and the server caches it for another.
const MEASUREMENT_TOLERANCE_MS = 3_000;

interface ClockState {
  /** The server's time minus the device's. */
  offsetMs: number;
}

const initialState: ClockState = { offsetMs: 0 };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    recordClockOffset(state, { payload: offsetMs }: PayloadAction<number>) {
      if (Math.abs(offsetMs) <= MEASUREMENT_TOLERANCE_MS) state.offsetMs = 0;
      else if (Math.abs(offsetMs - state.offsetMs) > MEASUREMENT_TOLERANCE_MS) {
        state.offsetMs = offsetMs;
      }
    },
  },
});

export const { recordClockOffset } = clockSlice.actions;

export function getServerTimeMs(clock: ClockState): number {
  return Date.now() + clock.offsetMs;
}
