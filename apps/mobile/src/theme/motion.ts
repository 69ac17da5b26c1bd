export const durationsMs = {
  press: 120,
  exit: 160,
  enter: 260,
  zoom: 350,
  doubleTap: 350,
  sweep: 1800,
};

export const PRESSED_SCALE = 0.97;
export const PRESSED_OPACITY = 0.7;

/** Keyframes for content that enters the screen. */
export const entrances = {
  fade: { from: { opacity: 0 }, to: { opacity: 1 } },
  rise: {
    from: { opacity: 0, transform: [{ translateY: 8 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  slide: {
    from: { opacity: 0, transform: [{ translateY: 160 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  pop: {
    from: { opacity: 0, transform: [{ scale: 0.4 }] },
    '55%': { opacity: 1, transform: [{ scale: 1.18 }] },
    '80%': { opacity: 1, transform: [{ scale: 0.96 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  },
};

export type Entrance = keyof typeof entrances;
