export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const shapes = {
  card: { borderRadius: 22, borderCurve: 'continuous' },
  button: { borderRadius: 18, borderCurve: 'continuous' },
  control: { borderRadius: 12, borderCurve: 'continuous' },
  capsule: { borderRadius: 999 },
};

export const MIN_TOUCH_SIZE = 44;

export const durationsMs = { press: 120, transition: 280, growth: 600 };

export const SPRING_CONFIG = { damping: 11, stiffness: 130, mass: 1 };
